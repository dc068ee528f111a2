import type { NoteLanguage } from '../../recordReview/detectLanguage';
import { WordList } from '../text/WordList';

export const FUNCTION_WORDS: Record<NoteLanguage, WordList> = {
  en: new WordList(`
    a about above across after again against ago all almost along already also although always am an and
    another any anyone anything anyway are aren around as at back be because been before behind being below
    between both but by can cannot could couldn d did didn do does doesn doing during each either else even
    ever every everyone everything few for from had hadn has hasn have having he her here hers herself him
    himself his how however i if in inside instead into is isn it its itself just last least less like ll m
    maybe me might more most mostly much must my myself near neither never next no nobody none nor not nothing
    now of off often on once only onto or other our out outside over own per quite rather re really s same
    she should shouldn since so some someone something sometimes soon still such t than that the their them
    themselves then there these they this those though through till to today together tomorrow tonight too
    toward towards twice under unless until up us usually ve very via w was wasn we well were weren what when
    where whether which while who whom whose why with within without would wouldn yes yesterday yet you your
    um uh ok okay`),
  pt: new WordList(`
    a agora ai ainda algo alguem algum alguma algumas alguns ali amanha antes ao aos apos aquela aquele aqui
    aquilo as ate bem c ca cada com comigo como contra da daqui das de dela delas dele deles depois desde dessa
    desse desta deste disso do dos durante e ela elas ele eles em enquanto entao entre era eram essa essas
    esse esses esta estamos estao estar estas estava estavam este esteve estou eu foi for foram fosse fui ha
    havia hoje isso isto ja la lhe mais mas me menos mesma mesmo meu meus mim minha minhas muita muitas muito
    muitos na nada nao nas ne nela nele nem nenhum nenhuma nessa nesse nesta neste ninguem no nos nossa nosso
    num numa nunca o onde ontem os ou outra outras outro outros p para pela pelas pelo pelos pois por porem
    porque pouca pouco pra pro qual qualquer quando quanto que quem sao se seja sem sempre sendo ser sera seria
    seu seus si sido sim so sob sobre sou sua suas ta talvez tambem tanto tao te tem tinha toda todas todo
    todos tudo um uma umas uns varias varios voce`),
  es: new WordList(`
    a ademas ahi ahora al algo alguien algun alguna algunas algunos alla alli ante antes aqui asi aun aunque
    ayer bien cada casi como con conmigo contra cual cualquier cuando cuanto de del desde despues donde durante
    e el ella ellas ellos en entonces entre era eran es esa esas ese eso esos esta estaba estaban estamos estan
    estar estas este esto estos estoy estuvo fue fueron fui ha haber habia hacia han hasta hay haya he hemos
    hoy hubo la las le les lo los luego mas me menos mi mientras mis misma mismo mucha muchas mucho muchos muy
    nada nadie ni ningun ninguna no nos nuestra nuestro nunca o otra otras otro otros para pero poca poco por
    porque pues que quien quiza quizas se sea segun ser sera seria si sido siempre siendo sin sino sobre son
    soy su sus tal tambien tan tanto te tiene toda todas todavia todo todos tras tu u un una unas unos usted
    varias varios y ya yo`),
};

/** Words after which a noun is not a name. Portuguese definite articles precede names, so they are absent. */
export const DETERMINERS: Record<NoteLanguage, WordList> = {
  en: new WordList(
    'the a an no any some every each this his their my our your its much more less little last',
  ),
  pt: new WordList(
    'um uma uns umas esse essa este esta sua meu minha muita muito pouca pouco mais menos sem os as',
  ),
  es: new WordList(
    'el la los las un una unos unas del al su sus mi ese esa este mucha mucho poca poco mas sin',
  ),
};

/** Lower-case words inside a name, as in "Ana da Silva". */
export const NAME_PARTICLES = new WordList(
  'al bin da das de del della den der di do dos du el la las le los van von y e',
);

export const NAME_SUFFIXES = new WordList('jr sr ii iii iv');

/** Lower-case words inside the name of a street, a town or an organization. */
export const NAME_CONNECTORS = new WordList('of upon de del da do das dos el la las les los');

export const CONJUNCTIONS = new WordList('and e y');

export const TITLES = new WordList(`
  mr mrs ms mx mister missus dr dra drs prof profa sr sra srta dona dna doutor doutora doctora senhor senhora
  senor senora senorita rev reverend fr imam rabbi sheikh sgt lic licenciado licenciada sir dame`);

/** Titles that are also ordinary words. */
export const AMBIGUOUS_TITLES = new WordList('miss doctor don seu d professor');

export const RELATIVES = new WordList(`
  mother mom mum mommy mummy father dad daddy stepmother stepmom stepmum stepfather stepdad son sons
  daughter daughters stepson stepdaughter brother brothers sister sisters bro sis stepbrother stepsister
  sibling twin twins wife husband hubby spouse partner ex fiance fiancee boyfriend girlfriend bf gf aunt
  auntie aunty uncle cousin niece nephew grandmother grandma granny gran nan nana grandfather grandpa
  grandad granddad grandson granddaughter godmother godfather law baby toddler kid kids child children
  eldest oldest youngest parents mae pai madrasta padrasto filho filha filhos filhas enteado enteada irmao
  irma irmaos irmas esposa esposo marido mulher companheiro companheira namorado namorada noivo noiva
  ficante tio tia primo prima sobrinho sobrinha avo vo vovo neto neta netos sogro sogra cunhado cunhada
  genro nora madrinha padrinho afilhado afilhada cacula bebe madre padre mama papa madrastra padrastro hijo
  hija hijos hijas hermano hermana hermanos hermanas mujer pareja expareja exmarido exmujer novio novia
  exnovio exnovia sobrino sobrina abuelo abuela nieto nieta nietos suegro suegra yerno nuera madrina padrino
  nino nina mil fil sil bil stepsis stepbro dtr exwife exhusband grandchild godson goddaughter lover crush
  bisavo irmazinha irmaozinho maninha nene hermanito hermanita abuelita cunado cunada pololo polola`);

export const ROLES = new WordList(`
  friend friends bestie mate roommate flatmate housemate neighbor neighbour colleague coworker boss manager
  supervisor teacher tutor coach classmate sponsor landlord landlady lawyer attorney solicitor therapist
  counselor counsellor psychiatrist psychologist gp pcp nurse midwife worker caseworker carer nanny pastor
  priest vicar officer detective judge principal headteacher mentor dietitian pediatrician doctor miss
  professor amigo amiga amigos amigas colega vizinho vizinha chefe gerente patrao patroa socio socia
  professora coordenador coordenadora diretor diretora orientador orientadora advogado advogada psiquiatra
  psicologo psicologa terapeuta medico medica neuro neurologista nutricionista pediatra fono cuidadora baba
  pastora compadre comadre companero companera vecino vecina jefe jefa encargado encargada profesor
  profesora profe maestro maestra tutora entrenador entrenadora abogado abogada enfermera enfermero
  supervisora advisor adviser foreman lead director owner client classmates colleagues teammate buddy pal
  girl boy guy lady bully interpreter physio doula chaplain senco psychiatry lecturer instructor trainer
  sitter babysitter encarregado encarregada gestor gestora lider amiguinho amiguinha coleguinha menina
  menino rapaz moca padrino chico chica amante rep cellie cellmate parcero ingeniero agiota vet preparador`);

/** Verbs whose subject is usually a person. Regular past tenses are recognized by their ending. */
export const PERSON_VERBS: Record<NoteLanguage, WordList> = {
  en: new WordList(`
    says said reports states feels felt thinks thought wants needs knows knew tells told asks came comes goes
    went got gets took takes brought brings keeps kept left leaves made makes gave gives saw sees spoke speaks
    met rang wrote sent found lost slept sleeps drinks drank drove drives lives works denies describes agrees
    admits presents arrives attends seems appears looks likes loves hates worries believes calls texts yells
    shouts blames refuses helps continues struggles remains recalls endorses has had is was does did doesn didn
    isn wasn hasn won can cannot will would still also never always who`),
  pt: new WordList(`
    diz disse fala relata refere conta nega sente acha quer sabe chega veio vem vai foi esta ta estava tem teve
    tinha fez faz traz trouxe mora trabalha segue apresenta continua nao ainda pede bebe liga`),
  es: new WordList(`
    dice dijo refiere cuenta comenta relata niega siente cree quiere llega viene vino va fue estaba tiene tuvo
    hizo hace trae trajo vive trabaja sigue acude presenta pide se le ha`),
};

/** Words whose object is usually a person. */
export const PERSON_OBJECT_CUES = new WordList(`
  with w told tell tells telling asked ask asks met meet saw see seeing called call calls calling rang
  phoned texted texting emailed messaged married dating visited visiting confronted blames misses per named
  talk_to talked_to talking_to spoke_to speak_to spoken_to said_to letter_to refer_to referred_to
  referred_by text_from call_from message_from email_from heard_from divorce_from separated_from name_is com
  com_o com_a c_o c_a pro pra pelo pela para_o para_a chamado chamada chama atendi segundo con llamado
  llamada llama segun dijo_a llamo_a llamar_a vio_a ver_a conocio_a visito_a derivo_a vino llego chegou veio
  ligou acude messages_from texts_from calls_from casa_do casa_da casa_de cuidando_da cuidando_do cuida_da
  cuida_do saudade_da saudade_do ciume_da ciume_do tal_de un_tal una_tal`);

/** Words that follow a quantity. */
export const UNITS = new WordList(`
  mg mcg g ml ui iu kg lb lbs km lux bpm x h hr hrs hour hours min mins minute minutes second seconds day days
  night nights week weeks wk wks month months year years yrs times session sessions steps calories kcal points
  percent units drinks beers pills tablets milligrams dollars pounds euros reais pesos hora horas minuto minutos
  dias noites noches semanas meses anos vezes veces sessoes sesiones pontos puntos gotas comprimidos miligramas
  miligramos passos pasos am pm`);

export const MONTHS = new WordList(`
  january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec
  janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro fev abr mai ago set
  out dez enero febrero marzo mayo junio julio septiembre setiembre octubre noviembre diciembre ene dic`);
