import { WordList } from '../text/WordList';

/** Partly from Faker. See NOTICE.md. */
export const GIVEN_NAMES = new WordList(`
aadi aadidev aadinath aaditya aadrika aagam aagney aagneya aaliyah aalok aamod aanand aanandaswarup aanandinii
aanjaneya aanuoluwapo aaratrika aarav aaron aarti aarya aaryan aasa aasha aashritha aatmaj aatmaja aatreya
aayushmaan aayushman aba abagail abani abayomi abbey abbie abbigail abby abdi abdiel abdon abdonie abdul
abdullah abdulrahman abe abebi abeiku abel abelard abelardo abelin abeline abena abeni abhaidev abhaya
abhirath abhishek abhisyanta abigaelle abigail abigale abigayle abimbola abiodun abiola abiona abisola abisoye
abner abondance abosede abraham abril absalon acace acacie acanthe acaryatanaya achaire achalesvara
acharyanandana acharyasuta achille achintya achyut ada adaeze adah adalard adalbald adalbaude adalberon
adalbert adalberto adaline adalric adalsinde adam adan adaugo addie addison addy ade adebankole adebiyi
adebola adebowale adeboye adebukola adedaramola adedayo adedeji adedoyin adegoke adegrin adegrine adekitan
adekola adekunle adel adela adelaida adelaide adelbert adele adeleke adelia adelie adelin adeline adell adella
adelle adelphe adeltrude ademir adenet adenike adeniyi adeodat adeola adeolu adeoti adepeju aderopo adesewa
adeshina adesoji adesua adetayo adetoke adetoun adeyi adheesh adhemar adhiraj adhrit adigun adikavi adilson
adinath aditeya aditi aditya adityanandan adityanandana adjutor adnan adolf adolfo adolph adolphe adolphie
adolphus adonis adonise adrain adrastee adrehilde adrian adriana adrianna adriano adriel adrien adrienne
adripathi adunni advaya adwitiya adwoa afia afolarin afonso afton afua agapet agasti agastya agathange agathe
agathon agilbert agilberte aglae agnan agnane agneflete agnes agneya agnieszka agnimitra agniprava agnivesh
agrata agrippin agrippine agueda agustin agustina ahalya ahilya ahmad ahmed aida aidan aiden aiko aileen
ailton aimable aime aimee aina ainara ainhoa aisha aishani aisling aitana aitor aiyana ajala ajani ajay ajeet
ajit ajoke akande akanmu akanni akash akeem akinkunmi akinlabi akinwale akira akofa akorfa akos akosua akroor
akshainie akshaj akshat akshata akshayakeerti akshita akua akula akumaa akunna akwasi akwesi alaba alade
alaide alain alaina alaine alais alamu alan alana alanis alanna alasdair alayna alba alban albane alberade
alberic albert alberta alberte albertha alberto albin albina alcibiade alcide alcides alcidie alcime alcine
alcyone alda aldegonde alden aldo aldonce aldric aleaume alec aleen alejandra alejandrin alejandro alejo alek
aleksander aleksandra alena alene alessandra alessandro alessia aleth aletha alex alexa alexander alexandra
alexandre alexandrea alexandria alexandrine alexandro alexane alexanne alexei alexie alexine alexis alexys
alexzander alf alfie alfonso alfonzo alford alfred alfreda alfredo ali alia alice alicia alienor aliette alina
aline alisa alisha alison alivia alix aliya aliyah aliza alize allan allen allene alliaume allie allison alma
almine almire almudena alois aloise alok alondra alonzo aloyse alphee alphonse alphonsine alphonso alpinien
alta altair althea althee alton alva alvah alvena alvera alverede alverta alvin alvina alvis alyce alycia
alysa alysha alyson alyssa alysson ama amaia amal amalia amaliane amalric amalthee amanda amande amandin
amandine amani amant amante amara amaranaath amarande amaranthe amaresh amari amarnath amaryllis amauri amaya
ambar amber ambre ambroise ambroisie ambrose amedee amelia ameliane amelie amelien ameline amely america
americo amethyste ameyatma amie amiel amina aminat aminte aminu amir amira amish amit amiya amna amodini amogh
amoke amope amos amour amparo amrit amrita amritambu amy amya ana anaadi anabel anabela anabelle anael anaelle
anagh anahi anais anala anamika anand ananda anandamayi anang ananta ananya anasooya anastacio anastase
anastasia anastasie anasuya anatole anatolie ancelin anceline andeol anders anderson andoche andre andrea
andreane andreanne andree andrei andres andrew andrzej andy anemone aneta angadreme ange angel angela angele
angeles angelica angelina angeline angelique angelita angelo angie angilbe angilberte angilran angoustan angus
angustias anibal anicee anicet anicette anika anil anila anilaabh anilabh anish anissa anita aniya aniyah
anjali anjaneya anjolaoluwa anjushree anjushri ankal ann anna annabel annabell annabelle annalise annamae
annamarie annapurna anne annetta annette anni annibal annie annika annonciade anouk ansbert ansberte ansel
anselme anselmo anshula ansley anstrudie anthea anthelme anthelmette anthony antide antigone antoine
antoinette anton antone antonella antonetta antonette antonia antonietta antonin antonina antonine antonio
antony antwan antwon anuja anunay anuraag anurag anusuya anwesha anya aoife aparecida aphelie apollinaire
apolline april apsara aquilin aquiline ara arabelle araceli aracely arantxa arash arcadie archambaud archan
archange archibald archie ardella arden ardith arely argine ari ariadna arian ariana ariane arianna aric
aricie ariel arielle arike arindam arinola ariste aristide arjun arlene arlete arlette arlie arlindo arlo
armance armand armande armandine armando armani armel armeline armelle armide armin armindo armine arnaldo
arnau arnaud arnaude arne arnesh arno arnold arnoldo arnould arnulfo arolde aron arsene arsenie arsinoe art
artemis arthaud artheme arthur arthurine artur arturo arun aruna arvel arvid arvilla arya aryan aryanna asa
asake ascelin asceline asha ashlee ashleigh ashlesh ashley ashly ashlynn ashok ashton ashtyn asia asier asif
aslesha assomption assunta astarte asterie astree astrid asuncion athalie athanase athanasie athena athenais
athina atinuke atmaja atmanand atmananda atreyee atreyi atticus aube aubertine aubree aubrey aubry aude
audebert audeline audie audouin audra audran audreanne audrey august augusta auguste augustina augustine
augusto augustus aure aurea aurele aurelia aurelie aurelienne aurelio aurelle aurian auriane aurora aurore
austen austin austyn autumn auxane auxence ava avadhesh avani avantika aveline avery avigaelle avis avoye
awero awesi axel axeline axelle ayaan ayana ayden ayebatari ayesha ayinde ayinke ayla aylin aymard aymardine
aymeric aymon aymonde ayodeji ayodele ayoka ayomide ayomikun ayotude ayse ayumi ayushmati azalee azelie
azeline aziz azubuike azucena baaba baala baalaaditya baalagopaal babak babasola babatunji babawale bahula
baidehi baijayanti bailee bailey bakula bala balaaditya balachandra baladitya balagopal balagovind balamani
balgopal balthazar bandhu bandhul banji bankim bankimchandra bankole bao baptiste barbara barbe barnabe barney
baron barrett barry bart bartek barthelemy bartholome bartimee barton basanti bashir basile basilio basilisse
bastiao bastien bathilde baudouin bautista baylee bea beatrice beatriz beau beaulah bebel becca becky begona
bel bela belen belinda bella belle ben benedict benedicte benedita benicio benigne benito benjamim benjamin
bennett bennie benny benoit benton beranger berangere berard berenice bernadete bernadette bernadine bernard
bernarda bernardo berneice bernhard bernice bernie berniece bernita berry bert berta bertha berthe bertille
bertram bertrand beryl bessie beth bethany bethel betinha beto betsy bette bettie bettina betty bettye beulah
beuve beverly bex bhaanumati bhaasvan bhaaswar bhadra bhadrak bhadraksh bhadran bhagavaan bhagirathi bhagvan
bhagwanti bhagwati bhamini bhanumati bharadwaj bharat bhardwaj bhargava bhargavi bhasvan bhaswar bhaumik
bhavani bhaves bheeshma bhilangana bhima bhisham bhishma bhoj bhoopat bhoopati bhooshan bhooshit bhramar
bhudev bhudeva bhupati bhupen bhushan bhushit bhuvanesh bhuvaneshwar bia bianca bianka bilal bill billie billy
bilva bilwa birdie birgit birjesh bishnu bjorn blair blaise blake blanca blanche blandine blaze blessing bob
bobbie bobby bodhan bodhi bogdan bohemond bolatito boluwatife bon boniface bonita bonnie boris borja bouchard
boyd brad braden bradford bradley bradly brady braeden brahma brahmaanand brahmabrata brahmanandam brahmdev
brajendra brajesh brandi brando brandon brandt brandy brandyn brannon branson brant braulio braxton brayan
breana breanna breanne brenda brendan brenden brendon brenna brennan brennon breno brent bret brett bria briac
brian briana brianne brice bridget bridgette bridie brielle brieuc brigitte brijesh brionna brisa britney
brittany brock broderick brody bronwyn brook brooke brooklyn brooks bruce bruna brunehaut brunehilde bruno
bryan bryana bryant bryce brycen bryon bryony buchi buck bud buddhana buddy budhil buford bukola bulah bunmi
burdette burley burnice busayo buster byron cacilda cade caden cadu caesar caetana caio caique caitlin caitlyn
cale caleb calebe caleigh cali calista calixte callie callum calvin cam camden camelien cameron camila camilla
camille camillien camilo camren camron camryn camylle candace candela candelaria candelario candice candida
candide candido caoimhe capucine cara carey caribert caridad carine carissa carl carla carlee carles carleton
carley carli carlie carlinhos carlo carloman carlos carlota carlotta carlton carmel carmela carmella carmelo
carmen carmine carminho carmo carol carolanne carole carolina caroline carolyn carolyne carrie carroll carson
carter cary carys casandra casey casimer casimir casper cassandra cassandre cassia cassidy cassie cassien
cassio cat catalina catarina caterina cath catharine catherine cathrine cathryn cathy caua cayetana cayla
ceasar cecelia cecil cecile cecilia cedric cedrick ceica celeste celestin celestine celestino celia celien
celine celso ceri cerys cesaire cesar chaanakya chaaruchandra chad chadd chadrick chaim chaitan chakor
chakradhar chakravartee chakravarti chakrika chanakya chanda chandak chandan chandani chandi chandini chandira
chandler chandni chandra chandraayan chandrabhaga chandrabhan chandradev chandrakala chandraketu chandrakin
chandramani chandramauli chandramohan chandran chandranath chandrani chandraprabha chandraswaroopa chandravati
chanel chanelle chang chantal chapal chapala charak charity charlaine charlemagne charlene charles charley
charli charlie charline charlotte charo charuchandra charumati charuvrat charvi chase chasity chaten chatur
chatura chaturaanan chaturbhuj chauncey chaya chaz chelo chelsea chelsey chelsie chema chen cherechi cheryl
chesley chester chet chetan chetanaanand cheyanne cheyenne chiamaka chiara chico chidaakaash chidaatma
chidambar chidambaram chidananda chidi childebert chilperic chimamanda chinedu chinmayanand chinmayananda
chinyere chioma chiranjeev chiranjeeve chisom chitraksh chitrali chitramala chitrangada chizoba chloe chretien
chris christ christa christelle christian christiana christiane christie christina christine christodule
christop christophe christopher christy chrysole chrysostome chucho chuck chukwu chus chuy chyna ciara ciaran
cicera cicero cida cidinha cielo cierra cillian cindy citlali citlalli clair claire clara clarabelle clare
clarence clarissa clarisse clark claud claude claudete claudia claudie claudien claudine claudinei claudio
clay clayton cleandre cleber cleide cleiton clelie clemence clemens clement clemente clementina clementine
clemmie cleo cleora clery cleta cletus cleusa cleve cleveland cliff clifford clifton clint clinton clio
clodagh clotaire clotilde clovis cloyd clyde coby cody colby cole coleman colin coline colins colleen collin
colm colt colten colton columbus comfort conceicao concepcion concha conchi conchita conner connie connor
conor conrad conrado constanca constance constantin constanza consuelo cooper cora coralie coraline corbin
cordelia cordell cordia cordie corene corentin corentine corey corine corinne cormac cornelius cornell corrine
cortez cortney cory coty courtney covadonga craig crawford creola creusa cris cristal cristian cristiane
cristiano cristina cristobal cristopher cruz crystal crystel cullen curt curtis cydney cynthia cyprien
cyriaque cyrielle cyril cyrille cyrus daevi daevika dafydd dagmar dahlia daiane daija daisha daisuke daisy
daiwik dakota daksha dakshayani dale dalia dalila dallas dallin dalton dalva damaris damayanti dameon damian
damien damife damilare damilola damion damodara damola damon dan dana dandak dandapaani dandre dane dangelo
dani danial daniel daniela daniella danielle danika danilo daniyal danjuma dannie danny dante danyka daphne
daphnee daphney darasimi darby darci darcy daren daria darian dariana darien darin dario darion darius dariusz
darla darlene darnell daron darragh darrel darrell darren darrick darrin darrion darron darryl darshan
darshwana darwin daryl dashawn dasia datta dave davi david davide davin davion davon davonte dawit dawn dawson
dax dayaamay dayaananda dayaanidhi dayamayee dayana dayna dayne dayton dean deangelo deanna deb debbie debora
deborah debra dec declan dede dedric dedrick dee deeksha deenabandhu deepa deepak deepali deepan deepankar
deependra deepesh deeptanshu deeptendu deeptiman deeptimay deeptimayee deeptimoy deeptimoyee deevakar deion
deirdre deise deja dejah dejon dejuan del delaney delbert delfina delia delilah dell della delmer delores
delpha delphia delphin delphine demarco demarcus demario demetris demetrius demilade demond dena deneval
denilson denis denise dennis denzel deolinda deon deondre deontae deonte dereck derek derick deron derrick
deshaun deshawn desiree desmond dessie destany destin destinee destiney destini destiny dev devadatt devagya
devajyoti devak devan devangana devani devante devasree devdan deven devesh deveshwar devi devika devin devon
devonte devvrat devyn dewayne dewey dewitt dexter dhaanyalakshmi dhana dhanadeepa dhanalakshmi dhananjay
dhanapati dhanesh dhanpati dhanu dhanvin dhara dharani dharitri dharmaketu dhatri dhruv dhyanesh dhyaneshwar
diamond diana diane dianna dianne didi didier diego dieudonne dieudonnee digambar digambara diksha dilek
dillan dillon dimitri dimitris dina dinakar dinesh dinis dinkar dino diogo dion dionisio dipali dipankar
dipendra dipesh diptendu dirce divaakar divakar divjot divya dixie djalma dmitri dolly dolores domenic
domenica domenick domenico domingo domingos dominic dominick dominique don donal donald donato donavon donna
donnell donnie donny dora dorcas doreen dorian doriane dorine doris dorotea dorothea dorothee dorothy dorris
dortha dorthy douce doug dougal douglas dov dovie doyinsola doyle drake draupadi drew drica dron drona duane
duarte duda dudley dudu dulari dulce duncan durga durgeshwari durodola durward dustin dusty dwaipayan
dwaipayana dwayne dwight dylan eamon eamonn earl earlene earline earnest earnestine easter easton ebba ebiere
ebiowei ebony ebunoluwa eda edd eddie eden edgar edgard edgardo edilson edison edith edmee edmilson edmond
edmund edmundo edna edneia edouard edson edu eduarda eduardo edward edwardo edwin edwina edyth edythe
eekalabya efe effie efrain efren eileen eilidh einar eino eitan ekaaksh ekadant ekaksh ekalavya ekaling
ekaparnika ekaterina ekdant ekow ekundayo eladio elaina elaine elakshi elbert elda eldon eldora eldred
eldridge eleanor eleanora eleanore eleazar electa elena eleni elenice elenor elenora eleonore eleuthere
elfrieda eli elia eliabeth elian eliane elias elie eliezer elif elijah elin elinor elinore elisa elisabeth
elisangela elise elisee eliseo elisha elisio elissa eliza elizabeth ella ellen ellie elliot elliott ellis
ellsworth elmer elmira elmo elmore elna elnora eloa elodie elody eloisa eloise elouise eloy elroy elsa elsie
elta elton elva elvera elvie elvira elvis elwin elwyn elyse elyssa elza elzear ema emanuel emanuelly emeka
emelia emelie emeline emely emerald emerance emerencie emeric emerson emery emie emiko emil emile emilia
emiliano emilie emilio emily emma emmalee emmanuel emmanuelle emmelie emmet emmett emmie emmitt emmy emory
emre ena enakshi encarna encarnacion eneko enguerrand enid eniola enoch enola enos enrico enrique enzo eoin
ephraim epiphane eriberto eric erica erich erick ericka erik erika erin erling erma erna ernest ernestina
ernestine ernesto ernie ervin erwin eryn esha eshana eshita esi esme esmeralda esperanza esra esse essie esta
esteban estefania estel estela estell estella estelle ester estevan esther estrella esupofo etha ethan ethel
ethelyn ethyl etienne ettie euan eubert eudes eudora eudoxe eudoxie eugene eugenia eugenie eugenio eula eulah
eulalia eulalie euna eunice euphrasie eusebe eusebie eusebio eustache eva evalyn evan evandro evangeline evans
evariste evaristo eve eveline evelyn evelyne everardo everett everette evert everton evie evrard ewa ewald
ewan ewatomi ewell eyram ezekiel ezequiel ezra fabi fabian fabiana fabiano fabien fabinho fabio fabiola
fabrice fabricia fabricio fabrizio facundo fadekemi faderera fadi fae fafa faisal faith falba fannie fanny
fantin fantine farah farhan farid fatima fatinha fatma faustine faustino fausto favian fay faye fede federico
fehintola felicia feliciano felicie felicita felicite felicity felipa felipe felix felton femi ferdinand
fergus fermin fern fernanda fernandinho fernando ferne ferran ffion fiacre fibikemi fidel fidele fiifi
fikayomi filiberto filipa filipe filomena finlay finley finn fiona fionn firmin flavie flavien flavinha flavio
fleta fletcher fleur flo flodoard flor flora flore florence florencia florencio florent florestan florian
florida florie florine flossie floy floyd folafoluwa folake folashade folu ford forest forrest fortunee
foulques fran france frances francesca francesco francette francia francine francis francisca francisco
francisque franco francois francoise frank frankie franklin franz fred freda freddie freddy frederic frederica
frederick frederico frederik frederique fredrick fredy freeda freeman freida freya frida frieda friedrich
fritz fulbert fulcran fulgence funmilade funmilayo furman gabby gabe gabi gabin gabino gabriel gabriela
gabriele gabriella gabrielle gael gaelle gaetano gage gail gajaadhar gajabahu gajadhar gajbaahu ganak ganaka
ganapati gandharv gandharva ganesh gangesh garance gardner gareth garett garfield garland garnet garnett
garnier garret garrett garrick garrison garry garth garud garuda gary gaspar gaspard gaston gati gatien gatik
gaud gauraang gaurang gauranga gautam gautama gautami gautier gavin gayatri gayle gbadebo gbeminiyi gbemisola
gbolahan gbowoade gedeon geeta geetanjali gema gemine gemini gemma gene geneva genevieve geni gennaro genoveva
geo geoffrey geoffroy george georges georgette georgia georgiana georgianna georgie georgina geovana geovanni
geovanny geovany gerald geraldine geraldo gerard gerardo geraud gerberge gerbert gerda gerhard germain
germaine german gerry gerson gertrude gervais gethin ghada ghanaanand ghanashyam ghanshyam ghislain gia gianni
gideon gifty gil gilbert gilberto gilda giles gilles gillian gilmar gilson gina ginger gino giorgio giorgos
giovana giovani giovanna giovanni giovanny girart giri girija girik girika girindra giriraaj giriraj girish
girja gisele gislebert gisselle gita gitanjali giulia giuseppe gladyce gladys glaucia gleice glen glenda glenn
glenna glennie gloria gobinda godfrey golda golden goncalo gondebaud gonthier gontran gonzague gonzalo gopaal
gopal gopee gopi gorakhanatha gorakhnath goran gordon gorete gorka goswamee goswami gotum gouranga goutam
govinda graca grace gracie graciela gracinda grady graham grainne grant granville grayce grayson graziela
graziele greg gregg gregoire gregoria gregorio gregory greta gretchen greyson griffin griselda grover
guadalupe gubio gudakesa gudakesha gudrun guenievre guerin guga gui guido guilhemine guilherme guillaume
guille guillemette guillermina guillermo guiseppe gunnar gunner gurdev gurpreet gus gussie gustave gustavine
gustavo guy guyot gwen gwenaelle gwendolyn habib habiba hadi hadley hailee hailey hailie hal haleigh haley
halie halle hallie hamid hamish hamsini hamza hana hank hanna hannabel hannah hans hardouin hardy hari
harinakshi harinarayan haris harit harita harley harmon harmony harold harpreet harriet harrison harry haruka
haruto harvey hasan haskell hassan hassie hattie haven hayden haylee hayley haylie hazel hazle heath heather
heaven heber hector hedelin heema heidi heitor helen helena helene helga helier helio hellen helmer heloisa
heloise henderson henri henrietta henriette henrik henrique henry herbert herluin herman hermann hermenegildo
hermina hermine herminia herminio hernan hershel herta hertha herve hester hettie hilaire hilario hilbert
hilda hildebert hildegard hillard hillary hilma hilton himadri himani hina hincmar hipolito hippolyte hiram
hiranmay hiranmaya hiranya hiro hiroshi hoa hobart holden hollie hollis holly homer homero honey honore
honorine hope horace horacio hortense hosea houston howard howell hoyt hubert huda hudson hugh hugo hugues
huguette hui hulda humberto hunter huong hussein huw hye hyman iago ian iara ibidapo ibironke ibrahim
ibukunoluwa icie ida idell idella idowu idris ieda ifeanyichukwu ifeoluwa ifeoma ifunanya ige ignacio ignatius
igor ike ikenna ikeoluwa iker ikhidie ila ilene iliana ilya ima iman imani imelda immanuel imogen imogene
imoleoluwa imran inaki inder indira indra ines inez ingrid inioluwa inma inmaculada ioana iolanda ira iracema
iraci irati iremide irene ireti iretioluwa irina iris irma irvin irving irwin isaac isabeau isabel isabela
isabell isabella isabelle isabelly isac isadora isadore isai isaiah isaias iseoluwa iseult isha ishaan ishola
isidore isidro isioma isis isla ismael ismail ismerie isobel isom israel issac itunuoluwa itzel itziar iva
ivah ivan ivana ivanilde ivanna ivete ivo ivone ivory ivy iyabode iyadunni iyanuoluwa iyinoluwa izabel
izabella izaiah izan izzy jabari jace jacek jacey jaci jacinthe jacinto jacira jack jackeline jackie jacklyn
jackson jacky jaclyn jacob jacobo jacqueline jacquelyn jacques jacynthe jada jade jaden jadesola jadon jadyn
jae jaeden jagadish jagadisha jagathi jagdeep jagdish jagmeet jahnu jai jaida jaiden jailyn jaime jaimini jair
jairo jakayla jake jakob jakub jaleel jalen jalon jalyn jamaal jamal jamar jamarcus jamel james jameson jamey
jamie jamil jamila jamile jamir jamison jammie jan jana janae janaina jandira jane janelle janessa janet
janete janice janick janie janine janis janiya jannie jany japhet jaquan jaquelin jaqueline jared jaren jarod
jaron jarred jarrell jarret jarrett jarrod jarvis jasen jasleen jasmin jasmine jason jasper jaspreet jaunita
javas javi javier javiera javon javonte jaxon jay jaya jayce jaycee jayda jayde jayden jaydon jaylan jaylen
jaylin jaylon jayme jayne jayson jazlyn jazmin jazmyn jazmyne jean jeanette jeanie jeanne jeannel jeannette
jeannie jeannot jed jedediah jedidiah jeferson jeff jefferey jefferson jeffery jeffrey jeffry jehanne jen jena
jenifer jenn jenna jennie jennifer jennings jenny jennyfer jensen jerad jerald jeramie jeramy jerel jeremiah
jeremie jeremy jermain jermaine jermey jerod jerome jeromy jeronimo jerrell jerrod jerrold jerry jess jesse
jessica jessie jessika jessy jessyca jesus jett jettie jevon jewel jewell jhon jhonny jia jiho jill jillian
jim jimena jimmie jimmy jin jing jitender jitendra jo joachim joan joana joanie joann joanna joanne joannie
joanny joany joao joaozinho joaquim joaquin jocelyn jocelyne jodi jodie jody joe joel joelle joelma joesph
joey johan johann johanna johathan john johnathan johnathon johnnie johnny johnpaul johnson jojo jolayemi
jolie jon jonas jonatan jonathan jonathon joojo joon jordan jordane jordi jordon jordy jordyn jorge jose
josefa josefina josep joseph josephine josh joshua joshuah josiah josiane josianne josie josimar josse
josselin josue jourdain jovan jovani jovanny jovany joy joyce ju juan juana juanita juanjo juanma juca jucelia
judah judd jude judicael judite judith judson judy juju julen jules julia julian juliana julianne julie julien
juliet julieta juliette julio julius jun june juninho junior junius jurandir jurema jurgen jussara juste
justen justice justin justina justine juston justus justyn juvenal juwan juwon jyoti jyotis jyotsana kacey
kaci kacie kacper kade kaden kadin kaela kaelyn kai kaia kailash kailee kailey kailyn kaique kaitlin kaitlyn
kale kaleb kaleigh kaley kali kalinda kallie kalpana kalyani kama kamal kamala kamalesh kameron kamil kamille
kamla kamlesh kamren kamron kamryn kanak kanaka kanchan kane kanishka kannan kannen kanti kara karan kareem
karelle karen kari kariane karianne karim karina karine karl karla karlee karley karli karlie karolann karson
karthik kartik karunanidhi kasandra kasey kashyap kashyapi kasia kassandra kat katarina katarzyna kate katelin
katelyn katelynn katharina katherine katheryn kathleen kathlyn kathryn kathryne kathy katia katie katlyn
katlynn katrina katrine kattie katy katya kavita kavon kay kaya kaycee kayden kayla kaylah kaylee kayleigh
kayley kayli kaylie kaylin kayode keagan keanu keara keaton keegan keeley keely keenan keerti kehinde keiko
keila keira keisha keith keji kellen kelley kelli kellie kelly kelsi kelsie kelton kelvin kemi ken kendall
kendra kendrick kenji kenna kennedi kennedy kenneth kennith kenny kent kenton kenya kenyatta kenyon keon kerry
keshaun keshawn keven kevin kevon keyon keyshawn khadija khaled khalid khalil kian kiana kianna kiara kiarra
kiel kiera kieran kikelomo kiley kim kimberly king kip kira kiran kirk kirsten kirstin kirsty kirti kitty
klaus kleber kobe koby kody kofi kojo kolawole kolby kole kopano korbin korede korey kory kostas kraig kris
krishna krishnadas krishnadasa krista kristen kristi kristian kristie kristin kristina kristine kristofer
kristoffer kristopher kristy krystal krystel krystina krzysztof kubra kubura kujoe kumar kumari kumuda kurt
kurtis kwabena kwadwo kwaku kwame kwamena kwasi kweku kwesi kyla kyle kylee kyleigh kyler kylie kyra laal
lacey lachlan lacy ladarius ladislau laercio lafayette lai laia laila lais laisha lakshman lakshmi lakshmidhar
lakshminath lal lalita lalo lamar lambert lamont lana lance landen landry lane laney lara larissa laron larry
lars larue latoya lauana laura laurane laure laurel laureline lauren laurence laurene laurent lauretta
lauriane laurianne laurie laurine lauro laury lauryn lautaro lavada lavanya lavern laverna laverne lavina
lavinia lavon lavonne lawrence lawrencia lawson laxman laxmi layla layne lazare lazaro lea leah leandre
leandro leann leanna leanne leatha leda lee leela leia leif leigh leila leilani leire leke lela lelah leland
lelia lempi lemuel lena lenna lennie lenny lenora lenore leo leola leon leona leonard leonardo leone leonel
leonie leonne leonor leonora leopold leopoldine leopoldo leora lera lere leroy lesley leslie lesly lessie
lester leta letha leticia letitia leu leufroy levi lew lewis lexi lexie lexus lia liam liana libbie libby
libere lidia lidiane lietald lila lili lilia lilian liliana liliane lilla lillian lilliana lillie lilly lily
lilyan lina lincoln linda lindalva lindsay lindsey ling linh linnea linnie linwood lionel lisa lisandro
lisette litzy liv livia liz liza lizbeth lizeth lizzie llewellyn lloyd logan loic lois lola lolade lolita lolo
loma lon london longin lonie lonnie lonny lonzo lora loraine lorcan loren lorena lorene lorenz lorenza lorenzo
loretta lori lorine lorna lorrain lorraine lorrane los lothaire lottie lou louie louis louisa louise loup
lourdes lourenco louvenia lowell loy loyce luan luana luc luca lucas lucca lucho lucia luciana luciano lucie
lucien luciene lucienne lucile lucilene lucille lucimar lucinda lucio lucious lucius lucy ludie ludivine
ludolphe ludovic ludwig lue luella luena luigi luis luisa luiz luiza lukas lukasz luke lula lulu luna lungelo
lupe lupita lura lurdes lurline luther luz luzia lyda lydia lydie lyla lyle lynda lynette lynn lynne lyric
lysanne mabel mabelle mable mac maca macaire macarena macey maci macie maciej mack mackenzie macy madalena
madaline madalyn maddie maddison maddy madeleine madeline madelyn madelynn madge madhuri madie madilyn madisen
madison madisyn madonna madyson mae maegan maeve mafalda magali magda magdalen magdalena maggie magnolia
magnus maguelone mahaut mahendra mahesh maheswar mahmoud mai maia maica maicon maida maira maisie maite maiya
maja makayla makenna makenzie makinwa malachi malati malcolm malgorzata malia malik malika malinda mallaury
mallie mallory malo malti malu malvina mamen mamert mamie manasse mandaakin mandakini mandy manel mangala
mangalya mani manik manikya manish manisha manjusha manley manoj manoli manolo manon manpreet manu manuel
manuela mara marc marceau marcel marcela marcelin marcelina marceline marcelino marcella marcelle marcellus
marcelo marcia marcinho marcio marco marcos marcus marek margaret margarete margarett margaretta margarette
margarida margarita marge margie margot margret marguerite mari maria mariah mariam marian mariana mariane
marianna marianne mariano maribel maricarmen marie mariela marielle marietta marilene marilia marilie marilou
marilu mariluz marilyn marilyne marina marinalva marines mario marion marisa marisol maritza marius marjolaine
marjorie marjory mark markus marlee marlen marlene marley marli marlin marlon marques marquis marquise marsha
marshall marta martha marthe martim martin martina martine marty marut marvin marwan mary maryam maryann
maryjane maryse mason mateo mateus mateusz matheus mathew mathias mathilde mathurin matias matilda matilde
matt matteo matthew matthias matthieu mattie maud maude maudie maugis maureen maurice mauricette mauricio
maurine mauro maverick mavis mawuena mawusi max maxellende maxence maxie maxime maximilian maximiliano
maximilien maximillia maximillian maximo maximus maxine maxwell may maya mayara maybell maybelle maye mayeul
maymie maynard mayoor mayra mayte mazie mazinho mckayla mckenna mckenzie meagan meaghan meda mederic meena
meenakshi meera meg megan megane meggie meghan meghnad meghnath mehdi mehmet mei meire mekhi mel melanie
melany melba melchior melina melinda melisa melisande melissa melissandre mellie melodie melody melvin melvina
melyna melyssa memo menaka mence menka merce mercedes merche mercia mercy meredith merl merle merlin merovee
merritt mertie mervin meta mette mia micael micaela micah michael michaela michal michale micheal michel
michele michelle miguel mihai mikayla mike mikel mikhail mila milagros milan mildred milena miles milford
miller millicent millie milo milton mina minakshi mindy minerva ming minh minji minnie mira miracle miranda
mireia mireille mirela mireya miriam mirian misael missouri misty mitchel mitchell mittie mo moacir mobolaji
modesta modesto modupe mofifoluwa mohamed mohammad mohammed mohan mohana mohinder mohini moira moise moises
moisette mojisola mojisoluwa mollie molly mona monde monica monique monroe monserrat monserrate montana monte
montse montserrat monty moradeke morag morayo morenike morgan morgana morgane moriah morolake morris mortimer
morton mose moses moshe mosinmileoluwa mossie mosunmola motunrayo moyosore mozell mozelle mpho muhammad mukesh
mukul murat muriel murilo murl murphy murray musa mustafa muyiwa mya myah mylene myles myra myriam myrl myrna
myron myrtice myrtie myrtis myrtle nabil nacho nadege nadia nadine nadir nadja nagabhushanam nahuel naiara
nair nakia nalini nana nancy nanda nannie naoko naomi naomie napoleon narayan narciso narcisse narendra
narinder nash nasir nasrin nat natalia natalie natalya natanael nataniel natasha nate nath nathalie nathan
nathanael nathanial nathaniel nathen naudet naveen navin nawal nayeli nazare neal ned nedra neha nehemie neide
neil nelda nella nelle nellie nels nelson nenem neoma nerea nestor nettie neus neusa neuza neva newell newton
ngozi nia niall niamh nicephore nicholas nicholaus nichole nick nicklaus nickolas nico nicola nicolas nicole
nicolette nidia nieves nigel nikhil nikita nikki nikko niko nikolai nikolas nikos nils nilson nilton nilza
nimakoah nimit nina ninioluwa niranjan nirbhay niro nisha nivaldo niyilolawa nkechi nnamdi noa noah noam noble
noe noel noelia noelle noemi noemie noemy nola nolan nona noor nora norbert norberto norene norm norma norman
normand norris norval norwood nour novella nqobile nthabiseng nuala nubia nuno nur nuria nya nyah nyasia oba
obanijesu obie obinna obioma oceane ocie octavia octavio oda odair odell odessa odete odette odie odile odilon
odon odunayo ofelia oger ogooluwa oisin ojaswini oke okey okiki oksana ola oladara oladare oladimeji olaf
olaide olajumoke olakunle olalla olamide olanrewaju olansile olaoluwa olasunmbo olatunbosun olavo olayinka ole
oleg olen olena oleta olga olin olive oliver olivia olivier ollie ololade olu olufeyisayo olufunke olufunmi
olufunmilayo olumide olumorotimi olusola olutomiwa oluwafemi oluwagbemiga oluwakemi oluwamumibori oluwamuyiwa
oluwasanmi oluwasegun oluwasemilore oluwaseun oluwaseyi oluwatimilehin oluwatobiloba oluwatofunmi oluwatosin
oluwatoyosi oluwatumise oluwole oluwunmi olympe oma omana omar omari omawunmi ombline omer omobobola
omobolanle omodunni omolabake omolara omolola omosalewa omotara omotayo omotola omotolani omotoun omowumi ona
onie onome onoriode oona oormila opal opalina opaline opemipo opeoluwa opeyemi ophelia ophelie ora oran oren
oreofe oriande oriane orie orin oriol orion orla orland orlando orlane orlo orpha orrin orval orville osbaldo
osborne oscar osman osmar osunleke osvaldo oswald oswaldo otavio otha otho otilia otis ottilie ottis otto oury
owen oyenike oyindamola oyindasola ozanne ozeias ozella ozzy pablo paco pacome padma padraig paige palemon
palma paloma pam pamela pancho pansy paola paolo paqui param paramartha parfait paris parisa parker parvati
pascal pascale pasquale pat paterne patience patrice patricia patricio patrick patsy patti pattie patty pau
paul paula paule paulette paulina pauline paulinho paulo pavel pawel paxton payton paz pearl pearlie pearline
pecine pedrinho pedro peggie peggy pelagie pelumi penelope penny pepa pepe pepin perceval percival percy perla
perrine perry pete peter petra petronille peyton phil philemon philibert philip philippe philippine phillip
philomene philothee phoebe phoenix phyllis pierce pierre pierrick pietra pietro pilar pili pinkie pio piotr
piper pippa pol polly pooja poornima poppy porfirio porter pradeep prakash pramila pran pranav pranay prasad
prasanna prathamesh prayag precious preeti preity prem prema presley preston primerose prince princess
priscila priscilla priscille priya priyala priyanka providenci prudence pulcherie puneet purnima purushottam
pushti queen queenie quentin quentine quieta quincy quinn quinten quintia quinton quique quiteria rachael
rachel rachelle rachid radeke radha radu rae raegan rafa rafael rafaela rageshwari rageswari raheem rahsaan
rahul raiane raimunda raimundo rain raina raissa raj rajan rajendra rajesh rajinder rajiv rakesh raleigh ralph
ramaa ramesh rameshwar rami ramiro ramon ramona rana randal randall randi randolph randy rania ranjeet ranjit
raoul raphael raphaelle rapulane raquel rashad rashawn rasheed rasheedah rashid rashida rati raul raven ravi
ray raymond raymonde raymundo reagan reanna reba rebeca rebecca rebeka rebekah reece reed reem reese regan
reggie regiane regina reginald reginaldo regine regis reid reilly reina reinaldo reine reinhold rejean
rejeanne rekha reme remedios remi remilekun remington ren renan renata renato renaud rene renee ressie reta
retha retta reuben reva rex rey reybaud reyes reymundo reyna reynold reza rhea rhett rhian rhianna rhiannon
rhoda rhonda rhys rian ricardo rich richard richie richmond rick rickey rickie ricky rico rigoberto riley rina
rita ritesh rivaldo river rivka rob robb robbie robert roberta roberto robin robson robyn roch rochelle rocio
rocky rod roderick rodger rodney rodolfo rodolphe rodrick rodrigo rodrigue roel rogelio roger rogerio rogers
rohan rohana rohit roisin roland rolande rolando rollin roma romain romaine roman romane romario romeo romeu
romina romuald romulo ron ronald ronaldo ronan ronke ronnie ronny roosevelt rory rosa rosalee rosalia rosalie
rosalind rosalinda rosalyn rosamond rosana rosangela rosanna rosario roscoe rose roseli roselin roseline
rosella roselyn rosemarie rosemary rosemeire rosendo roser rosetta rosie rosilene rosina roslyn ross rossie
rotimi rowan rowena rowland roxane roxanne roy roya royce rozella ruairi ruan ruben rubens rubie ruby rubye
rudolph rudra rudy rufino rufus rui rukhmani rukmin rupert rupinder russ russel russell rusty ruth ruthe
ruthie ryan ryann ryder rylan rylee ryleigh ryley ryo saanvi sabina sabine sabrina sabryna sachin sadia sadie
sadye saeed safira sage sahar saif saige sakura salete salim sallie sally salma salome salomey salomon
salvador salvatore sam samanta samantha samara sameer sami samir samira sammie sammy samson samuel sana sancho
sandeep sandra sandrine sandro sandy sanford sanjay sanka santa santi santiago santina santino santos sanya
saoirse sara sarada sarah sarai sarala saraswati sarina sarisha sarla saroja sarvin sasha satish satoshi
satyen saul sauveur savanah savanna savannah savin savinien savion sayed scarlett scholastique schuyler scot
scott scottie scotty scout seamus sean seb sebastian sebastiana sebastiao sebastien sedrick segilola segolene
sekinat selena selin selina selma selmer sena seo serafin seraphin serena serenity serge sergei sergi sergio
seth severin severine seye shabnam shad shaina shakira shakti shakuntala shalewa shana shane shanel shanelle
shania shanice shanie shaniqua shaniya shankar shanna shannon shanny shanon shantanu shanti shany sharda shari
sharmila sharon shashi shashikala shaun shawn shawna shaylee shayna shayne shea sheela sheila shekoni sheldon
shelia shelley shelly shemar sher sheri sheridan sherman sherri sherry sherwood sheryl shira shirin shirley
shiv shivakari shobhana shola shona shresth shresthi shreya shreyashi shridevi shrishti shubha shubhaprada
shwet shyann shyanne sian sibyl sibylle sid siddarth siddhi siddhran sidnei sidney sidoine sienna sierra
sigebert sigismond sigmund sigrid sigurd sijuade silas silvana silvere silvia simao simeon similoluwa simisola
simon simone simran sinead siobhan sipho sirineu sirlene sitara sixte sixtine sky skye skyla skylar sloka
smita smriti sname sofia sofie sol solange soledad soline solon som soma somnath somu sonia sonja sonny
sonsoles sonya soo sophia sophie soraia sorcha soren sowande spencer stacey stacy stan stanford stanislas
stanley stanton stavros stefan stefanie stella steph stephan stephane stephania stephanie stephany stephen
stephon sterling steve steven stevie stewart storm stuart subhash subhashini subhasini subodh subomi sucheta
sudeva sue suelen sueli sujata sukanya suki suma suman sumayyah sumitra summer sunil sunita sunny suresh surya
suryakant suryakanta suryakantam susan susana susanna susheel sushil sushma susie suzana suzanne suzon sven
svetlana swami swapnil swara swarnalata swarup swassane sweta syble sydnee sydney sydni sydnie sylvain sylvan
sylvester sylvestre sylvia sylviane sylvie tabitha tad tade tadeo tadhg taha tahlia taina tais taiwo takeshi
talia talita talon tamar tamara tami tamia tammy tamsin tancrede tanguy tania tanirika tanisha tanner
tanushree tanushri tanvir tanya tapan tara tarcisio tari tariq tarun taryn tash tasha tate tati tatiana
tatiane tatum tatyana taurean taurin tavares taya taylor teagan teca ted teddy tegan tej tejas tejumola telly
telma temidayo temitope tendai teo teodoro tere terence teresa tereza terezinha teri terrance terrell terrence
terri terrill terry tertuliano tess tessie tete tevin thabo thad thaddeus thaina thais thalia thandi thanh
thea thelma theo theodora theodore theodose theophile theophraste theresa therese theresia theron thiago
thibault thibert thierry thomas thora thurman thuy tia tiago tiana tianna tiao tiara tierra tiffany tillman
tilly tim timmothy timmy timoleon timoteo timothee timothy tina tiphaine titi titien titilayo titilope tito
titus tobias tobiloba tobin toby tod todd toke toki tokunbo tolulope toluwalope toluwani toluwanimi tom tomas
tomasa tomasz tomiloba tommie tommy tomoko tomori toney tonho toni toninho tonnin tono tony tonya tope torey
torrance torrey toussaint tracey traci tracy trajan travis travon tre tremaine tremayne trent trenton tressa
tressie treva trever trevion trevor trey tricia trilochan trilochana trilok trilokanath trilokesh triloki
trini trinity trisha tristan tristian tristin triston troy trudie trycia trystan tuan tunde turner turold
tushar twila txema tyler tyra tyree tyreek tyrel tyrell tyrese tyrique tyrone tyshawn tyson ubaldo ubirajara
uche udai udit ujjawal ujjwal ulices ulises ulisses ulysse uma umang umar una unai upendra urbain uriah uriel
urmila ursula ursule usha usman uttam uxia uzodimma vada vagner vaidehi vaijayanthi vaijayanti vaishnavi
vaishno vaishvi valdeci valdemar valdete valdir valentim valentin valentina valentine valere valeria valerie
valery vallie valquiria valter vance vanda vanderlei vanessa vania varalakshmi varun vasanti vasco vasudev
vasudeva vasudha vasundhara vaughn veda vedang vedanga vedanshi velda vella velma velva vena venance venceslas
vera verda verdie vergie verla verlie vern verna verner vernice vernie vernon verona veronica veronique vesta
vianney vic vicenta vicente vicki vickie vicky victoire victor victoria victorien victorin vida vidal vidhur
vidhya vidur vidya vigile vijay vikram viktor vilma vimal vimala vinay vince vincent vincenza vincenzo
vinciane vinh vini vinicius vinnie viola violet violette virgie virgil virginia virginie vishnu vishwamitra
vita vito vitor vitoria viva vivek vivian viviane vivianne vivien vivienne vlad vladimir vrinda vrund vyas
wade wagner waino waldir waldo wale waleran walker wallace walter walton wanda wanderley wandrille wanjiru
warley warren washington watson wava waylon wayne webster wei weldon wellington wen wendell wendy werner
wesley westley weston whitney wilber wilbert wilbur wilburn wiley wilford wilfred wilfredo wilfrid wilhelm
wilhelmine will willa willard william willie willis willow willy wilma wilmer wilson wilton winfield winifred
winnifred winona winston winter wojciech woodrow wren wuraola wyatt wyman xander xavi xavier xaviere xenophon
xiao ximena xin xiomara xochitl xzavier yaa yadira yael yago yakubu yamileth yan yaneth yango yanira yara
yaretzi yasmeen yasmin yasmine yassin yaw yazmin yeison yejide yesenia yessenia yetunde yewande yi ying yoann
yogendra yogesh yoginder yolanda yolande yosef yoshiko youssef ysaline yseult yui yuki yuna yuri yusuf yves
yvette yvonne zac zach zachariah zacharie zachary zache zachery zack zackary zackery zahra zain zainab zak
zakary zander zane zara zaria zayn ze zeca zechariah zelda zelia zella zelma zena zenaide zephirin zetta
zeynep zezinha zezinho zhen zilda zion zita ziyanda zoe zoeva zoey zofia zoie zoila zola zora zoran zula
zuleica zulema zuri
`);
