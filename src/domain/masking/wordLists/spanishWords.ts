import { WordList } from '../text/WordList';

/** Base and irregular forms, partly from es-compromise. See NOTICE.md. */
export const SPANISH_WORDS = new WordList(`
abafar abaixar abalar abanar abandonar abandono abarcar abastecer abater abdicar abdomen abencoar abierto
abnegado abogado abolir abonar abordar aborigen aborrecer abortar aborto abracar abrandar abranger abrazar
abrazo abreviar abrigar abrigo abrir abrumador absoluta absoluto absolver absorber absorver abstinencia
absurdo abuelo abundante abundantes aburrido aburrir abusar abuso acabar academia acalmar acampanado acampar
acariciar acarrear acarretar acasalar acatar acceder acceso accidente accionar aceder aceitar aceite acelerar
acenar acender acentuar aceptar acepto acera acerca acercar acerrimo acertar acessar aciago acidez acionar
aclarar acogedor acoger acolher acometer acomodar acompanar acompanhar aconsejar aconselhar acontecer acoplar
acorazonado acordar acortar acosar acoso acostar acostarse acostumbrar acrecentar acreditar acrescentar
actitud activa activar activo acto actual actuales actualizar actuar acudir acuerda acuerdo acuesta acuminado
acumular acunar acusar adaptar adecuado adecuar adelantar adelante adelanto adelgazar ademas adequar aderir
adherencia adherir adiantar adicional adicionales adicionar adicto adintelado adivinar adivinhar adjetivo
adjudicar adjuntar adjunto administrar administrativa administrativas administrativo admirar admitir adocar
adoecer adolescente adoptar adorar adormecer adornar adorno adotar adquirir aduana aducir adulto adverso
advertir advogar aerobio aeropuerto afastar afectar afectivo afecto afeitar aferir afetar afgano afianzar
aficionado afilar afiliarse afinar afirmar afixar afligir aflojar afluir afogar afortunado afrontar afrouxar
afugentar afundar agarrar agenda agendar agilizar agitado agitar agobiar agobio agonia agorar agosto agotar
agradable agradar agradecer agradecido agrandar agravar agredir agregar agresivo agricola agricolas agronomo
agrupar agua aguantar aguardar agudo agudos aguentar aguja agujero ahogar ahogo ahondar ahorcar ahorrar ahorro
aire aislar ajedrezado ajeitar ajoelhar ajudar ajustar ajuste alabar alargar alarma alarmar alastrar alavancar
albanes albergar albino alcalino alcancar alcanzar alcohol aldeano alegar alegrar alegre alegria aleijar
alejandrino alejar alejarse alemana alemanas alemanes alentador alentar alergia alerta alertar alfombra
alfonsino algebraica algemar algido algonquino alguien aliado alienar aligerar alimentar alimento alinear
alinhar alisar alistar aliviar alivio allanar alma almacen almacenar almirante almocar almohada almorzar
almuerza almuerzo alocado alocar aloctono alojar alongar alpino alquilar alquiler alta alterar alternar
alternativa alterno alto alucinar alucinogeno aludir alugar alumno alvejar alvorecer ama amable amaciar amado
amadurecer amaldicoar amamentar amanecer amante amar amargo amargura amarilla amarillento amarillo amarrar
amasar amassar ambidiestro ambiental ambiente ambiguo ambivalente ambulancia ameacar amedrontar amenaza
amenazar amenizar americano amerindio amigo aminorar amistad amolecer amor amordacar amorfo amortecer
amortiguar amortizar amplia ampliar amplificar amplio amputar anadir anaerobio analfabeto analisar analisis
analizar analogo anaranjado anarquista anciano ancorar anda andaluz andar andino andorrano anemia anestesiar
anexar anfibio anfitrion angariar angevino anglosajon angosto angulo angustia anhelar anhidro anillo animado
animal animales animar animo aniquilar anisotropo aniversario ano anoche anomalo anonimo anotar ansiar
ansiedad ansioso antecesor antecipar antepasado anterior anteriores antever antiaereo anticipar anticuado
antigua antiguas antiguo antiguos antisubmarino antojo anuales anular anunciar apaciguar apagar apaisado
apalpar apanhar aparar aparato aparecer aparente apartamento apartar apatia apaziguar apego apelar apellido
apenas aperfeicoar apertar apetecer apetito apilar apimentar apitar aplacar aplastar aplaudir aplazar aplicar
apocrifo apocrifos apodo apodrecer apoiar apontar aportar aposentar apostar apoyar apoyo apreciar apreender
aprender apresentar apressar apresurar apretar aprieta aprimorar aprisionar aprobar aprofundar aprontar
aprovar aprovechar aproveitar aprox aproximar apuesta apuesto apunhalar apuntalar apuntar apurar apuro aquecer
aquellos arabes arabigo aragones arameo arana araucano arbitrar arbol arboreo arcano archivar area arejar
arena arenisco argelino argentino argivo arguir argumentar arma armario armas armazenar armenio armonizar
arqueologicos arquivar arrancar arranhar arranjar arranque arrasar arrastar arrastrar arrebatar arrebato
arrebentar arrecadar arredondar arrefecer arregacar arreglar arrematar arremessar arrendar arrepentido
arrepentir arrestar arriba arriesgado arriesgar arriscar arrocero arrojar arrombar arrotar arroz arruinar
arrumar arsenal arte artesano articular artificial artificiales artistica artistico arvorar asado asaltar
ascender ascensor asco asear asegurar asentar aseo asertivo asesinar asesino asesor asesorar asfixiar asiduo
asignar asignatura asilo asilvestrado asimilar asincrono asirio asistir asma asociar aspecto aspero aspirar
assaltar assassinar assediar assegurar assentar assimilar assinalar assinar assistir assoar assobiar associar
assombrar assumir assustar astuto asumir asunto asustar atacar atajar ataque atasco atender atentado atento
atenuar aterciopelado aterrador aterrar aterrissar aterrizar aterrorizar atestar atestiguar aticar atiende
atingir atirar ativar atlantico atordoar atormentar atracar atracon atractivo atraer atrair atrapalhar atrapar
atras atrasar atravesar atravessar atrever atrevido atribuir atropelar atualizar aturar audiencia audio
auditar aula aumentar aumento ausencia ausente austrohungaro autenticar auto autobus autocritica autoctono
autocuidado autoestima autoexigencia autogestionado autografar autografo autolesion automatizar automotor
autonoma autonomo autopropulsado autorizar autorregistro auxiliar avaliar avancar avance avanzado avanzar
aventura aventurar aventurero avergonzar averiguar avion avisar aviso avistar avivar ayuda ayudante ayudar
ayuno azucar azucarero azul azules babilonio bache baguncar bailar bailarin baile baixar baja bajar bajo bajon
bala balancar balance balancear balbuciar balcon baldio banar bancar banco banda banhar bano bar baralhar
barato barbaro barbear barbudo barcelones barco baritono barrer barrera barriga barrio barroco barrocos base
basear basica basicas basico basicos bastante bastar bastardo basura batalhar batalla batear bateria batizar
batman bautizar bautizo bavaro bebe beber bebida beca beijar beliscar bella bello bendecir benedictino
benefactor beneficiar beneficio benevolo benigno beocio berberisco bereber berlines berrar berrinche beso
biblioteca bicho bicicleta bielorruso bienestar bienvenido bifido bilbaino billete binaria bipedo birmano
bisbilhotar bizarro blanca blancas blanco blancos blancuzco blando blanquear blanquecino blasfemar blefar
bloquear bloqueo boca bocado bocejar bochorno boda bogotano bohemio boicotar bolsa bolsillo bombardear bombear
bonita bonito booleano bordar borde borgonon borrachera borracho borrar borrifar bosnio bosque bostezo bote
botella botellon bovino branquear bravo brazo breve brigar brilhar brillante brillar brincar brindar britanica
britanicas britanico britanicos britano broma bronca bronzear brotar brote brusco bruscos bucear buenas bueno
buenos bulgaro bulto burbuja burgues burla burlar burlon buscar busqueda buzinar caballero caballo cabello
cabeza cabo cabra cadastrar cadaver cadena caducar caducifolio caduco cae caer cafe caida caigo caja cajon
calambre calcar calcareo calcular calendario calentar calibrar calido caliente calificar callar calle calma
calmar calor caloria calzada cama camas cambiar cambio camboyano caminar caminata caminhar camino camion
camisa campamento campana campeon campero campesino campo campos camuflar cana canales canalizar cananeo
cancelar cancer cancerigeno canciller cancion canino canjear cansado cansancio cansar cantabro cantante cantar
cantarolar cantones cantor capaces capacitar capaz capital capitales capitalino capitalizar capitular capricho
caprino captar capturar capuchino cara caracter caracteristico caracterizar carcel carcinogeno cardenal
cardenales carecer carga cargar cargo caricia carimbar carino carnaval carne carnivoro caro carolingio carpeta
carregar carrera carretera carro carronero carta cartagines cartera cartujo casa casar casarse casas casero
caso castellana castellano castigar castigo castrar catalan catalogar catarro catedral catedratico categorizar
catolica caudal causa causar cauterizar cavalgar cayo cedula cefalea ceifar celebrar celebre celos celoso
celtibero celular cementerio cena cenar censor censurar central centrales centralizar centrar centrifugo
centripeto centro centroeuropeo cepillar cerca cercana cercanas cercano cercanos cercar cereales cerebral
cerebro cerrado cerradura cerrar certificado certificar cerveza cessar chamar chamba chantagear chantaje
charla charlar charro charter chasquear chat chatear checar checheno checoslovaco chefiar chegar cheirar
chicas chico chicos chicotear chiflado chilena chileno chillon chisme chismear chiste chocar chocolate choque
choramingar chorar chover chumbar chupar churro chutar cicatriz cicatrizar ciclo ciclopeo cielo cientifica
cientifico cierra cierre cierta ciertas cierto ciertos cifrar cigarro ciliado cimarron cimentar cine cintura
circular circulo circunvecino cirugia cita citar ciudad ciudadano civiles civilizar clamar clandestino clara
clarear clarificar claro clase clasica clasico clasificar classificar clausurar clave clicar cliente clima
clinica clorado coagir coagular cobarde cobrar cobrir cobro cocaina coche cocina cocinar codificar codo
coexistir coger cognitivo coherente coincidir cojin cola colaborar colapsar colchon cole coleccionar
colecionar colectivo colector colega colegio coletar colgar colher colico colidir coligir colmar colocar
colombiano colombino colon colonial colonizar color colorear colorido colorir columna comandante comandar
comando comarcano combater combatir combinar combustible comecar comedor comemorar comentar comentario
comenzar comer comercial comerciales comercializar comerciante comerciar cometer comida comienza comienzo
comisaria comodo compaginar companero compania comparar comparecer compartilhar compartir compensar competir
compilar complacer compleja complejo complementar completa completar completo complicado complicar componer
compor comportar compostelano compra comprar compreender comprender comprimir comprobar comprometer compromiso
comprovar computar comun comunes comungar comunicar comunion comunista comutar concavo conceber concebir
conceder concejales concentrar concertar concienciar concienzudo conciliar concluir concordar concorrer
concretar concretizar concreto concurrir condena condenar condizer conduce conducir conducta conductor
conductual conduzir conectar conexo confeccionar conferir confesar confessar confianza confiar confiesa
configurar confinar confirmar confiscar conflicto conformar conforme confortar confraternizar confrontar
confundir confuso congelar congratular congregar conhecer conjugar conjunto conjurar conllevar conmemorar
conmovedor conmover conocer conocido conquistar consabido consagrar consanguineo consciente consecuencia
conseguir consejo consentir consertar conservador conservar considerable considerar consigna consignar
consigue consistente consistir consolar consolidar conspicuo conspirar constante constantes constar constatar
constitucional constituir constranger constrictor construir consuelo consulta consultar consultor consultorio
consumar consumir consumo contabilizar contable contactar contacto contaminar contar contatar contemplar
contener contenido contento conter contestar contexto contiguo continental continua continuar continuo conto
contorcer contornar contraatacar contrabalancar contrabandear contradecir contradizer contraer contrair
contrariar contrarrestar contrastar contratar contrato contribuir contribuyente control controlar convencer
convenir convergir conversar converso converter convertir convexo convidar conviver convivir convocar convulso
cooperar coordenadas coordenado coordenar coordinar copa copia copiar coqueto coraje coralino corazon cordado
cordero cordillerano coreano corintio corneo cornudo coro coroar corona coronel corporal corporeo corpulento
correcta correcto corrector corregir correlacionar correo correr corresponder correspondiente correspondientes
corrigir corroborar corroer corromper cortar cortas corte cortejar cortes cortesano corto cortos corunes cosa
cosaco cosechar costa costado costar costera costumbre costurar cotejar coxear cozinhar craneano crater crear
crecer creciente cree creencia creer cremar crescer crestado creyo crianza criar crimen criollo criptografar
crisis cristal cristales cristalino cristiana cristianos cristino criterio critica criticar criticas critico
croata cronicas cronico cronometrar crucificar cruento cruz cruzar cuaderno cuadro cuando cuantica cuantificar
cuarta cuarto cubano cubrir cuchillo cuelga cuello cuenta cuento cuerda cuerdo cuerpo cuesta cuestionar
cuestionario cuidado cuidador cuidar culminar culpa culpable culpar cultivar cultivo cultural culturales
cumpleanos cumplimentar cumplir cumprimentar cumprir cunado cuota cura cursar curso curtir curvar curvilineo
cuspir custar custear custodia custodiar custodio da daba dan danar dancar dando danificar danino dano dar
datilografar dato dcha deambular debater debatir deber deberes debil debilitar decada decadas decano decapitar
decepcionar decia decidir decidirse deciduo decifrar decir declarar declinar decodificar decolar decompor
decorar decorrer decrescer decretar dedicar dedo deducir deduzir defecar defender defensa defensor deficit
defiende definhar definir definitiva deformar defraudar degradar degustar deitar deixar deja dejar delante
delatar delegar deletar delgada delgadas delgado deliberar delicada delicadas delicado delimitar delinear
delta demanda demandar demasiado demitir democratizar demoler demolir demonstrar demorar demostrar demuestra
denegar denegrir denominar denticulado dentista dentro denuncia denunciar deparar departamento depender
depilar deportar deporte deportivas deportivo depositar deposito depredador depresivo deprimir depurar derecha
derecho derivar derogar derramar derreter derretir derribar derrocar derrota derrotar derrubar desabafar
desabar desabotoar desabrochar desacelerar desacreditar desactivar desafiar desafortunado desagradar
desagradecer desahogar desahucio desalentar desalojar desamarrar desanimar desanuviar desaparecer
desapercibido desapertar desapontar desaprovechar desarmar desarrollar desarrollo desastre desatar desativar
desayunar desayuno desbaratar desbloquear desbordar descalzo descansar descanso descarga descargar descarregar
descartar descascar descender descentralizar descer descifrar descobrir descolar descomponer desconectar
desconfiar descongelar desconocer desconocido desconsiderar descontar descontento descontrair descontrol
descrever describir descubrir descuidado descuidar descuido desculpar desdichado desdobrar desear desechar
desejar desembaracar desembarcar desembocar desembolsar desembrulhar desempacotar desempenar desempenhar
desempleado desencadear desencadenar desencorajar desenhar desenmascarar desenrolar desenterrar desentranar
desenvolver deseo desertar desesperanza desesperar desestabilizar desestimar desfazer desfilar desfrutar
desgana desgaste deshacer deshonesto desierto designar desiludir desimpedir desinstalar desintegrar desistir
desligar deslizar deslocar deslumbrar desmaiar desmantelar desmarcar desmascarar desmayo desmembrar desmentir
desmontar desmoronar desnudar desnudo desobedecer desocupar desonrar desorden desordenado desovar despachar
despacho despedir despegar despejar despender desperdicar desperdiciar despertar despiadado despide
despidieron despido despierta despierto despir despistar desplazar despreciar desprecio desprevenido desprezar
desprovisto desrespeitar destacar destilar destinar destino destituir destrancar destravar destrozar
destructor destruir desvalido desvalorizar desvelar desvendar desviar detalhar detallar detalle detectar
detener deteriorar determinar detestar detonante detonar detras deuda devastar devolver devorar devoto
devuelve di dia diabetes diafano diagnosticar diagnostico dialogar dialogo diario diarrea dibujante dibujar
dibujo dice dicen dicho diciendo dictar diente dieron diestro dieta difamar diferenciar diferente diferentes
diferir dificil dificiles dificultar difundir difunto difuso difusor diga digerir digital digitalizar digitar
digo dije dijeron dijo dilucidar diluir dimensionar diminuir diminuto dimitir dinamizar dinero dio diocesano
dios diplomado diputado direccion directa directo director dirigir dirimir discapacitado discar discernir
disciplinar discordar discreto discriminar disculpar discursar discurso discutir disenar disfarcar disfrazar
disfrutar disgustar disgusto disimular disipar disjunto disminuir disolver disparar dispensar dispersar
disperso disponer disponible disponibles dispor dispositivo dispuest dispuesto disputa disputar dissecar
disseminar dissimular dissipar dissociar dissolver dissuadir distancia distinguir distinta distintas distinto
distintos distorcer distorsionar distraer distrair distribuir disuadir diurno divergir diversas diversificar
diverso diversos divertido divertir dividir divino divorciar divorcio divulgar dizimar doblar doble dobrar
doctor documental documentar documento doler dolor dolores dolorido domesticar domicilio dominante dominar
donante dormido dormir dormitorio dosis doy drama drenar droga drogar ducha duchar duda dudar duele duelen
duelo dueno duerme duermo dulce dulzon duplicar duran durar durmiendo durmio duro duvidar dx echar eclosionar
economia economica economicas economico economicos economizar edad edificar edificio editar editor editorial
educar efectiva efecto efectuar efetuar eficaz efimero egipcio egoista eh ejecutar ejecutivo ejemplo ejercer
ejercicio ejercitar ejetar elaborar elector electoral electrica electrico electrofilo electronica electronico
electronicos eleger elegir elevado elevar elige eliminar elogiar elucidar eludir emagrecer embajada embalar
embalsamar embaracar embarazada embarazado embarazo embarcar embebedar embeber embelezar embellecer
emborrachar embrulhar emendar emergencia emerger emergir emigrar emisor emitir emocional empacotar empaquetar
emparejar empatar empatia empenhar empeorar empezar empieza empilhar empleado emplear empleo empreender
empregar emprender empresa emprestar empujar empujon empunhar empurrar emular enamorar encabezado encabezar
encaixar encajar encaminar encaminhar encantador encantar encanto encarar encargado encargar encarnar
encarregar encauzar encenar encender encerar encerrar encetar encher enchufe encierro encima encobrir encolher
encomendar encomiar encontrar encorajar encostar encriptar encuadre encubrir encuentra encuentro encurralar
encurtar enderecar enderezar endireitar endocrino endogeno endossar endurecer enemigo energia enfadar enfado
enfatizar enfeitar enfermar enfermero enfermo enferrujar enfiar enflaquecer enfocar enforcar enfraquecer
enfrentar enfriar enfurecer engajar enganar enganchar engano engarrafar engasgar engatar engendrar englobar
engolir engordar engranar engravidar engraxar engrosar enjuiciar enlazar enlouquecer enmarcar enmascarar
enmendar enojado enojar enojo enorme enormes enquadrar enraizar enredo enrevesado enriquecer enrolar ensaiar
ensalada ensamblar ensayar ensayo ensenar ensinar ensuciar entablar entabular entender enterar entero enterrar
entiende entierro entoar entornar entorno entorpecer entrada entradas entranar entrar entravar entrega
entregar entrenador entrenar entretener entreter entrevista entrevistar entusiasmar entusiasta enumerar
enunciar envejecer envelhecer envenenar envergonhar enviar envidar envidia envolver enxaguar enxergar enxugar
epicureo episodio epoca eponimo equilibrado equilibrar equilibrio equino equipar equiparar equipo equivalente
equivocar equivoco erguer erigir erradicar erroneo error erudito esbarrar esbelto esbocar esbozar escala
escalar escalera escandalo escandinavo escapar escasa escaso escasos escavar escena esclarecer esclavo
esclerofilo escoces escoger escolar escolher escoltar esconder escondido escorregar escorrer escovar
escravizar escrever escribir escrito escritorio escuchar escuela escueto esculpir escurecer escutar esencial
esfaquear esfolar esfregar esfriar esfuerzo esgotar eslavo eslovaco esloveno esmagar esmurrar espacial
espaciales espacio espada espadas espalda espalhar espancar espanol espanola espanolas espanoles espantar
esparcir espartano especial especiales especifica especificar especifico especificos especular espejo espelhar
espera esperanza esperar espeso espetar espiar espionar espiritual espirrar esplendido esposa esposo espreitar
espremer espurio esquecer esquema esquentar esquiar esquina esquivar esquivo estabelecer estabilizar estable
establecer estacionar estadistica estadisticas estado estadounidense estadounidenses estafa estafar estalar
estallar estancar estancia estanco estandar estante estanteria estatal estatales estelar estender esterilizar
estetica esticar estilo estimar estimular estimulo estipular estirar estocar estomago estonio estornudar
estourar estragar estrangular estranhar estrategia estrear estrecha estrechar estrecho estreitar estrelar
estrella estremecer estrenar estrenimiento estres estresar estropear estructura estructurar estruturar estudar
estudiante estudiar estudio estudioso estupendo estupido estuprar esvaziar etapa etereo eterno etiqueta
etiquetar etrusco europea europeas europeo europeos eutimico evacuar evadir evaluar evaporar evento evidencia
evidenciar evidente evitar evocar evolucion evolucionar evoluir exacerbar exacta exagerar exaltar examen
examinar excavar exceder excelente excelso exceso excitar excluir excretor excusa executar exemplificar exento
exercer exercitar exhausto exhibir exhortar exhumar exibir exigente exigir exiguo eximir existente existentes
existir exito exogeno exonerar exorcizar exortar expandir expareja expectativa expediente expedir expelir
experiencia experienciar experimental experimentar experimento experto expiar expirar explicar explodir
explorar explotar exponer exportar expresar expreso expressar exprimir expulsar extender extendido extensa
extenso exterior exteriores exterminar externa externo externos extinguir extinto extirpar extorquir extractor
extraditar extraer extrair extranar extranjera extranjeras extranjeros extrano extrapolar extraterrestre
extrema extremo extrinseco extrovertido exumar fabrica fabricante fabricar fabricas fachada facil facilitar
factor factura facturar facultad facultar falecer falhar fallar fallecer fallo falsear falsificar falso falta
faltar familia familiar familiarizar famosa famosas famoso famosos fantasia fantasiar fantasma farejar
faringeo farmaceutico farmacia farmaco faro fasciculado fascinar fase fatal fatiga faturar favor favorable
favorecer fe fecha fechar fecundo federal felicitar felino feliz femenina femenino feo feria fermentar ferrar
ferreo fertil fertilizar ferver festejar festival festivales festivo fetido fibrados ficha ficticias ficticios
fidedigno fiebre fieles fiesta figura figurar fijar fijo fila filial filipino filmar filosofo filtrar fin
final finales finalizar financiar financiero financieros finde fingir firma firmar fiscalizar fisica fisicas
fisico flamenco flamigero flecha flertar flexionar flexivo flojo flor florecer flores florescer florido florir
fluctuar flujo flutuar fobia focalizar foco fofocar folclorica folhear folleto fomentar fondo forcar forjar
forma formal formalizar formar formatar formular formulario fornecer fornicar fornido fortalecer fortaleza
fortificar forzar foto fotografar fracasar fracaso fracassar francesa francesas franceses franciscano frase
fraterno fraudulento frecuente frecuentes fregar frenar frente frequentar frio frisar frison fritar frivolo
frontera frotar frugivoro frustrar fruta fuego fuente fuentes fuera fuerte fuertes fuerza fumar funcional
funcionar fundamental fundamentales fundamentar fundar fundir funeral funesto furia furtar fusionar futbol
futura futuro fuzilar gaditano gaguejar gallego galorromano gana ganar ganhar garaje garantir garantizar
garganta gascon gastar gasto gastritis gatear gato gaucho gelido gemelo general generales generalizar generar
genesis genetica gente genuino geografica gerenciar gerente germano germinar gestionar gesto gestor gigante
gimnasia gimnasio gitano glabro glauco global gloria glorificar gluteo gobernante gobernar gobierno golosina
golpe golpear gordo gorra gostar gotear governar grabar gracia grado gradual graduar gramatica grampear gran
granadino grande grandes granizar grasiento gravar grave graves grecolatino grecorromano grelhar griega grieta
grifo gripe gris gritar grito grosero grueso grunir grupo guagua guante guarda guardado guardar guarderia
guardia guardian guatemalteco guerra guerrear guerrero guerrillera guia guiar guinchar guion guipuzcoano
gustar gusto habana habilidad habilitar habitacion habitar habitat habito habitual habituales habituar hablar
hacer haga hago hallar halofilo halogeno hambre hambriento hara hare harmonizar harto hebreo hechicero hecho
helado heleno herbivoro herdar heredar herencia herida herir hermana hermano herramienta hervir hesitar
heterodoxo heterogeneo hibernar hibrido hice hicieron hicimos hidratar hidrofilo hierro higado higiene hijo
hilo himmler hipnotizar hipoteca hipotecar hirsuto hispano hispanorromano historia historica historicas
historico historicos hizo hocicudo hogar hoja hombre hombro homenagear homofono homogeneo homologo homonimo
honesto honrar hora horario horizontal horizonte hormigueo hormona horrendo horrible hospedar hospital
hospitales hotel huelga huerfano hueso huevo hugonote huida huir humana humanas humanizar humano humanos
humedo humilhar humillar humor hundir hungaro huracanado husmear huye iba ida idea ideales identificar idioma
idolatrar idoneo iglesia ignorar igual igualar iguales ilegitimo ilimitada ilimitado ilirio iludir iluminar
ilusion ilustrar ilustre ilustres imagen imaginar imigrar imitar impactar impacto impartir impedir imperial
implantar implementar implicar implodir implorar imponer importante importantes importar importunar imposible
impresionar impresor impressionar imprevisto imprimir impropio improvisar impugnar impulsar impulsionar
impulsivo impulso impulsor impuro imputar inacabada inacabado inadecuada inadecuado inadvertido inalar
inalterado inanimado inapropiado inaugurar incapacitar incapaz incendiar incendio incentivar incentivo inchar
incidir incierto incinerar incitar inclinar incluir incluso incoar incoloro incomodar incomodo incompleto
incomprendido inconcluso inconexo incontrolado incorporar incorporeo incorrer incrementar incriminar incruento
incubar inculcar inculto incumplir incutir indagar indebido indefenso indeferir indefinido indemnizar
independiente independientemente independientes indeseado indeterminado indexar indicar indiciar
indiferenciado indigena indigenas indigno indiscreto indiscriminado indiscutido indistinto individual
individuales individualizar indoeuropeo indoloro indonesio inducir industrial industriales induzir inequivoco
inesperada inesperado inexperto inexplorado infame infancia infante infantil infarto infectar infeliz inferior
inferiores inferir infiel infierno infiltrar infimo inflamar inflar infligir influenciar influir informar
informatica informe infrarrojo infringir infundado infundir ingeniero ingenuo ingerir ingesta ingles inglesa
ingleses ingrato ingresar ingreso ingressar inhabitado inhumano inibir inicial inicializar iniciar iniciativa
inicio ininterrumpido injetar injustificado injusto inmaculado inmaduro inmediato inmenso inmerso inmigrar
inmundo inmunosupresor innato innovar inocuo inodoro inoportuno inovar inquieto inquilino inquirir
insatisfecho insaturado inscrever inscribir insectivoro inseguro insensato inserir insertar inserto insinuar
insistir insomnio insospechado inspeccionar inspecionar inspirar instalar instante instar instaurar instigar
institucionalizar instituir instituto instruir insultar insulto integral integrar integro intelectual
intelectuales intencionado intensa intensificar intenso intentar intento interactuar interagir intercambiar
interceder interceptar interceptor interes interesante interesantes interesar interessar interferir interino
interior interligar intermedio interna internacional internacionales internar internas interno internos
interponer interpretar interrogar interromper interrumpir interurbano intervenir interventor intervir intimar
intimidar intimo intrauterino intrepido intrinseco introducir introduzir intrusivo intruso inundar inusitada
inusitado inutil invadir invalidar invalido invasor invejar inventar inventario invernadero inverso inversor
inverter invertir investigar investir invierno invitado invitar invocar involucrar ir ira iracundo iranio
irradiar irredento irrigar irritable irritar irrumpir isabelino isentar isla isolar isomorfo isotropo israeli
italiana italiano italianos izq izquierda izquierdo jacobeo jacobino jamas jantar japones japonesa jaqueca
jarabe jardin jardinar jaula jefe jejuar jerarquia jeringa jordano jornada jornadas jorrar joven jovenes
jubilar judicial judios juega juegan juego juez jugada jugar juguete jugueton juicio julgar junta juntar junto
juntos jurado justificar justo juvenil juzgado juzgar labio laboral laburo lacrimogeno lacteo lado ladrar
ladron lagrima lamber lamentar lancar lanceoladas lanceolado lanchar lanudo lanzar lapiz largar largas largo
largos lascivo lastima lastimar lateral laterales latido latino lavar lavrar leal leche lechero lecionar
lector lectura leer legal legales legalizar legislar legitimar legitimo leiloar lejano lejos lembrar lengua
lenguaje lento leo leonado lesion letargo letra letrado levantar levantarse levante leve levitar ley leyo
libanes liberales liberalizar liberar libertar libertino librar libre libres libro licencia licenciar liderar
lidiar ligero liguero limitar limite limitrofes limon limpar limpiar limpido limpieza limpio linda lindo linea
lineal linguado linguistica lio liquidar liquido lista listar listo literaria literario litoral lituano livrar
llamada llamar llamas llamo llanto llave llegada llegar llenar lleno llevar llorar lloron lloroso llover
llueve lluvia lobulado local locales localizar loco locomotor locura logopeda lograr logro lombardo longevo
louvar lubrificar luces luchar lucido lucrar lugar lujo luna lusitano luterano luto luxemburgues luz macabro
macedonio machucar madera maderero madre madrugada madurar maduro maestro magnetico magoar mal malayo maldecir
malestar maleta malevolo malgastar malhar maligno mallorquin malo maltes maltratar maltrato maltrecho malvada
malvado malversar mama mamifero manana mancar mancha manchar manchego mandan mandar mandarin mandibula mando
manejar manejo manera mania manifestar manifiesto maniobrar manipular mano manobrar manta mantener manter
mantiene mantuvo manual manuelino manufacturero manusear manzana mapa maquillaje maquillar maquina maquinaria
mar maragato marca marcar marcha marchar marco marcos mareo margen marginalizar marido marihuana marina marino
marinos maritimo marque marques martelar mascar mascara mascarar mascota masculino masiva massacrar massagear
masticar mastigar mata matar matematica matematicas matematico materia material materiales materializar
materno matricular matrimonio matriz matutino mauritano maxima maximizar maximo mayor mayores mayoria mecanico
mediano mediar medicamento medicar medico medida medieval medio mediodia medir meditar mejilla mejor mejorar
mejores mejoria melhorar membrana memoria memorizar mencionar mendigar menester menor menores menoscabar
menospreciar menosprezar mensaje mensual mental mente mentir mentira menudo mercado merecer merendar mergulhar
meridional merienda merovingio mes mesa mesclar meta metafora metales meter metodo metro metropolitana
metropolitano mexicana mexicano mezcla mezclar mezquino miedo miembro miente migrar milagro milagros milanes
miles militar militares mina minas minera mineral minerales minima minimizar minimo ministrar minorar minuto
mira mirada mirar misero mismas mismos misogino misturar mitad mitigar mixteco mixtilineo mixto mobilizar
mochila moda modelar modelo moderado moderar moderna modernas modernizar moderno modernos modificar modo
modular moldar moldavo moldear molestar molesto molhar momento moneda monitorar monitorizar mono monocromo
monogamo monopolizar monotono montana montanes montar monte montes montevideano monton mora morado moraton
morbido morder moreno moribundo morir morisco mormon morrer moruno mostrar motivar motivo moto mover moverse
movil movilizar movimentar mudanza mudar mudo mueble muebles muela muere muerte muerto muestra mueve mujer
mulato multa multar multiple multiples multiplicar multiplo mundano mundial mundo muneca municipal municipales
murchar murio murmurar muro muscular musculo musica musical musicales musico musicologo musulman mutilar nacer
nacimiento nacional nacionales nacionalizar nadar namorar napolitano nariz narrar nascer natural naturales
nausea naval navegar naviero nazareno necesaria necesarias necesario necesarios necesitar necessitar nefasto
negar negativa negativo negligenciar negociar negocio negro negros negruzco neogranadino neolitico neoyorquino
nervio nervioso neumatico neutralizar neutro nevera niebla niega nieto nieve nieves nino nintendo nitido
nitrogenado nivel nivelar nobles noche nocivo nocturno nomada nomadas nombrado nombrar nombre nomear nomina
norcoreano norma normal normales normalizar normando noroeste norte noruego nostalgia nota notable notables
notar noticia notificar novato novedad novio nube nuca nucleado nuclear nucleares nucleofilo nudo nuera nuevas
nuevo nuevos numero numerosas numerosos nutrir obedecer objetar objetivo objeto oblicuo obligar oblongo obra
obrero obrigar obsceno obscurecer obscuro observar obsesivo obsoleto obstaculizar obstar obstruir obtener
obtuso obviar ocasionar occidental occidentales occitano ochavado ocio ocorrer ocultar oculto ocupar ocurrir
odiar odie odio ofender oferecer oferta oficial oficiales oficina ofrecer ofuscar oido oir ojeras ojo ola oler
olla olor olvidar olvidarse olvido omitir omnivoro onda operar operativo opinar oponente oponer oportunidad
oportuno oposicion opositor opresor oprimir optimizar optimo opuesto opulento orbitales orden ordenado
ordenador ordenar ordenhar organizar orgullo orgulloso oriental orientales orientar origen original originales
originar orina oriundo orquestrar ortodoxo oscilar oscura oscurecer oscuro ostentar otimizar otomano otono
otorgar oviparo ovoideo oye pac paciencia paciente pacificar pacifico pactar pacto padecer padre padronizar
pagan pagano pagar pagina pago pairar pais palabra palaciego palatino palestino paliar palido paliza palma
palmero pampeano pan panal panico pantalla pantalon panuelo papa papel paquete parabenizar parada parafrasear
paraguayo paralelo paralisar paralisis paralizar parar parcial pardusco parecer pared paredes pareja parejo
parisino paro parpadear parque parte participar particular particulares partida partido partilhar partir
partisano parto pasado pasajero pasar pasear paseo pasillo pasivo pasmar paso passar passear pastar pastilla
pasto patear patente patentear paterno patinar patio patogeno patrio patrocinar patron patrulhar paulino pausa
pauta pautar paz pecado pecho peculiar pedalar pedir pedunculado pegar peidar peinar pelea pelear pelejar
pelicula peligro pelirrojo pellizcar pelo peludo pena penalizar pendiente pendulo pendurar penetrar penhorar
pensar pension pentamero pentear penultimo peor pequena pequenas pequeno pequenos perceber percibir percorrer
perder perdida perdoar perdon perdonar perdurar perecer peregrino pereza perfeccionar perfecto perfil perfilar
perforar perfurar perguntar periodico periodo perjudicar perlado permanecer permanente permiso permitir
perpetuar perpetuo perplejo perro perseguir perseverar persiana persistir persona personal personales
personalizar perspectiva persuadir pertencer pertenecer perteneciente pertenecientes perturbar peruano
perverso perverter pesadilla pesar pescado pescar peso pesquero pesquisar pestanejar petreo picaro pico picor
picudo pide piden pidio pie piedra piel piensa pienso pierde pierna pieza pigmeo pilar pilhar pillar pilotar
pingar pinnado pintar pintor piorar piropo piscar piscina piso placer plan planar planchar planear planejar
planificar plano planta plantar plantear plasmar plata platicar plato playa playero plaza plazo plebeyo plegar
pleno plural poblado poblar pobre poder poderosa poderoso podra podria podrido polaco policia policiar
policromo polifago poligamo polinesio politica politicas politico politicos poluir polvoriento ponderar poner
pongo pontuar popular populares porcino porro portada portal portar portatil portazo portico portugues poseer
posibilitar posible posibles posicionar positiva positivo posponer possibilitar possuir postar postergar
posterior posteriores postre postrero postular postumo postura potencial potenciar potosino poupar pousar
practica practicar practicas practico praguejar praticar prazer precaver preceder precio precipitar precisar
preciso precolombino precursor predecesor predecir predicar predizer preencher preferir prefiere pregar
pregunta preguntar prejudicar prejuicio prematuro premiar premio premir prender preocupar preocuparse preparar
prerromano prescindir prescrever presencia presencial presenciar presentar presente presentear presentes
presentir preservar presidencial presidenciales presidir presion presionar pressentir pressionar pressupor
prestamo prestar presto presumir presunto presupuesto pretender prevalecer prevenir prever previa previo
primaria primavera primer primera primeras primeros primigenio primo principal principales principiar
principio prisa privado privar privatizar privilegiar probable probar problema procedente procedentes proceder
procesar proceso processar proclamar procrear procriar procurar prodigo producir productor produzir profanar
profano profe proferir profesar profesional profesionales profesor professar profetizar profunda profundizar
profundo profuso progenitor programa programar progredir progresar progresivo progreso prohibir proibir
projetar prolijo prolongar promedio prometedor prometer promiscuo promocionar promotor promover promulgar
pronosticar pronto pronunciar propagar propenso propia propias propiciar propio propios proponer propongo
propor proporcionar proposito propuesta propugnar propulsor propuse propuso prorrogar proseguir prospecto
prosperando prosperar prospero prosseguir protector proteger protelar protestar protocolo provar proveer
proveniente provenientes prover providenciar provincial provir provocar proxima proximo proximos proyectar
proyecto prueba psicoeducacion psicologo psiquiatra pte publica publicar publicas publico publicos pudendo
pudo pudrir pueblo pueda puede pueden puedo puente puerco puerta puerto pues puesto pulcro pulgada pulmon
pulsar pulso pulverizar punetazo puno puntada puntiagudo punto puntual puntuar purga purgar purificar puritano
purpureo purulento puse puso qualificar quantificar quebeques quebrantar quebrar quechua quedar quedarse
queimar queja quejar quejarse quemar querer querido questionar quiebra quiere quieren quiero quieta quieto
quimica quimicas quimico quimicos quincenal quinta quiso quitar quito rabia rabieta rabiscar rachar raciocinar
racionalizar racionar radical radicales raiz rama rana ranchero rancio ranger rapida rapido raptar raquideo
raro rasgar rasgo raspar rastejar rastrear rastrero ratificar rato razon razonar reabastecer reabilitar
reabrir reaccionar reacender reacio reactivar reafirmar reagir reajustar real realcar realengo reales realizar
realzar reanimar reanudar reaparecer reaprender reasignar reatar reativar reaver reavivar rebaixar rebajar
rebasar rebentar rebobinar rebocar rebolar rebotar recabar recado recaer recaida recalcar recapitular recargar
recarregar recaudar recear receber receitar receptor receta recetar rechazar rechazo rechoncho recibir recibo
reciclar reciente recientes reciproco recitar reclamar reclutar recobrar recoger recolector recoleto recolher
recomecar recomendar recompensar reconciliar reconhecer reconocer reconsiderar reconstituir reconstruir
recopilar recordar recorrer recortar recrear recreo recriar recrutar rectangular rectificar rectilineo rector
recuar recuerda recuerdo recuperar recurrente recurrir recurso recusar red redactar redefinir redescubrir
redigir redimir redirigir redoblar redobrar redondear redondo reducir reductor reduzir reembolsar reemplazar
reencontrar reescrever reescribir reestructurar reestruturar reexaminar refazer referir refiere refinado
refinanciar refinar refirio reflectir reflector reflejar reflejo refletir reflexionar reflexivo reforcar
reformar reformular reforzar refrear refrescar refrigerar refuerzo refugio refutar regalar regalo regano
regatear regenerar regimen regional regionales registar registrar registro regla reglamentar regozijar
regredir regresar regressar regular regulares regularizar rehabilitar rehacer rehusar reina reinar reiniciar
reintegrar reinventar reir reiterar reivindicar rejeitar rejuvenescer relacionar relajar relanzar relatar
relativa relato relaxar relembrar religiosa religiosas religioso religiosos rellenar relleno reloj remarcar
remediar remedios remendar remeter remitir remodelar remontar remoto remover renacentista renacer renano
renascer rencor render rendir renegar renombrada renovar renunciar reorganizar reorientar reparar repartir
repasar repaso repassar repeler repelir repensar repente repercutir repetir repite replantear repleto replicar
reponer reportar reposar reposo repousar repreender represaliado representante representar represor reprimir
reprochar reproducir reproductor reproduzir reprogramar reprovar republicas repudiar repudio requerer requerir
requisitar resaca resaltar rescatar rescate rescindir reserva reservar resfriado resfriar resgatar resguardar
residencia residir resistencia resistir resmungar resolver respaldar respecto respeitar respetar respeto
respirar resplandecer responder responsabilizar responsable respuesta ressaltar ressoar ressuscitar
restabelecer restablecer restar restaurante restaurar restituir resto restringir resucitar resultado resultar
resumen resumir resurgir retaliar retardar retener reticulado retificar retirar retirarse retiro reto retocar
retomar retornar retrasar retraso retratar retrato retribuir retroceder retrogrado reunir reutilizar revaluar
revelar revender reventar reverter revertir revestir revidar revigorar revirar revisar revistar revitalizar
reviver revivir revocar revogar revolucionar revolucionario revolver rey reyes reza rezar rico ridicularizar
rie riesgo rigido rina rincon rinon rio riojano rios risa riscar ritmo ritual rituales rivales rivalizar robar
robo robusto roca rociar rociero rockero rococo rodear rodeo rodilla rojas rojiblanco rojo rol romana romanas
romanos romper roncar ronda ronquido ronronar ropa roquero rosa rosarino rosas rosnar rostro rota roto rotular
rotundo roubar rubia rubio ruido rumano rumiar ruptura rurales rutina sabana sabe saber sabor saborear sabotar
sabotear sacar saciar sacrificar sacrilego sacudir sagrada sagradas sagrado sala salario salas saldar saldra
sale salgo salida salientar salino salir salitrero salon salta saltar saltarin salto salud saludar
salvaguardar salvar samaritano samoano sana sancionar sanear sangrar sangre sangriento sanguineo sanguinolento
sanjuanino sano santa santafesino santiaguino santificar santo santos saquear sarraceno satirizar satisfacer
satisfazer satisfecho saudar se sean seco secreto secretor secuestrar secundaria secundario secundarios sed
sediar sediento seducir seductor seduzir seguir segunda segura segurar seguro seleccionar selecionar sellar
sem semaforo semana semanal sembrar semear semestre semiarido semicalido semiconductor semidesnudo semifinales
senal senalar senales sencilla sencillo senegales senero senor sensato sensibilizar sensible sentar sentarse
sentido sentir sepa separar septentrional sepultar sequestrar serbio sereno serie serio serpiente serrar
servicio servir sesion severo sevillano sexo sexual sexuales siames siente sienten siento sierra siesta siga
significado significar significativo sigue siguen siguiente siguientes siguio silbar silenciar silencio
siliceo silla silvestre simbolizar similar similares simpatizar simple simples simplificar simular sinalizar
sincero sincronizar sincrono sindrome siniestro sinonimo sintetizar sintiendo sintio sintoma sintonizar
sirviente sistema sitio situar soberano soberbio sobrecarga sobrecargar sobrecarregar sobrehumano sobrellevar
sobrepasar sobrepor sobresalir sobressair sobreviver sobreviviente sobrevivir sobrevoar sobrino sobrio socavar
social sociales socialista socializar socio socorrer socorro sofa sofocar sofoco sofrer sol solariego soldar
soledad solemne soler soletrar solicitante solicitar solidificar solido solitario sollozar sollozo solo soltar
soltero solucar solucionar solventar somatico sombra sombrio somero someter sonar sondar sonhar sonido sonora
sonoro sonreir sonrisa sopa sopesar soplar soportar soprar sordido sorprender sorrir sortear soslayar sospecha
sospechar sossegar sostener sovietico suave suaves suavizar subalpino subalterno subcampeon subcontratar
subdesarrollado subestimar subida subir subjugar sublinhar submarino submergir submeter subordinar subornar
subrayar subsanar subscrever subsidiar subsidio subsistir substituir subte subtrair suburbano subvencionar
subverter suceder sucesor sucinto sucio suculento sucumbir sudanes sudar sudor suegra suegro sueldo suele
suelo suelta suelto suena sueno suerte suficiente sufocar sufragar sufrir sugerir sugiere sugiero suicida
suicidarse suicidio sujeitar sujetar sujeto suma sumar sumergir sumerio suministrar superar superdotado
superficial superfluo superior superiores supermercado supervisar supervisionar supervisor suplementar
suplicar suplir supo suponer suportar supremo supresor suprimir suprir sur surcoreano surgir surpreender
surtar suscitar suscribir susodicho suspeitar suspender suspenso suspirar suspiro sussurrar sustancia
sustentar suster sustituir sustituto susto susurrar suturar tabaco tabla tactica tagarelar taiwanes tallar
taller tamano tampoco tanguero tapar tapon taquicardia tarasco tardar tarde tardio tarea tarjeta tartaro
tartesio tatuaje tatuar taurino taza teatral teatro tebano techo teclado teclear tecnica tecnicas tecnico
tejado tele telefonar telefonear telefono televisor tema temario tematica temblar temblor temer temor temperar
temporada temporadas temporal temprana temprano tendencia tender tendra tener tenga tengo tensar tenso tensor
tentar teoria teorico terapeuta terapia tercer tercera tercio termica terminal terminales terminar termofilo
ternura terraqueo terreno terrestre terrestres territorial terror tesalio tesis tesoro test testar testemunhar
testificar testigo testimoniar teuton texto tibetano tiempo tienda tienen tierno tierra tijera timbre timido
timon tingir tio tipica tipico tipicos tipificar tipo tirado tirar tiroideo tiroles titular titulo toalla
tobillo tocar toledano tolerar toma tomar tome tonificar tono tonto torcer torero tormenta tornar toro torre
torres torturar tos toscano tossir total totonaco toxico trabajador trabajar trabajo trabalhar trabar tracar
tracio tractor tradicional tradicionales traducir traduzir trae traer traera traficar trafico tragar
traicionar traiga trajo tramar tramitar tramite trampa trancar tranquilizar tranquilo transar transbordar
transcender transcrever transcurrir transferir transformar transgresor transitar translucido transmisor
transmitir transpirar transpor transportar transporte transverso trapacear trascender trasero trasladar
traslado traslucido trasmitir traspasar trastorno tratado tratamiento tratar trato trauma travar travieso
trazar trazer treinar tremendo tremer tren trepar tribunal tribunales tributar tricotar trilhar trilobulado
tripa triplicar triste tristeza triturar triunfar trocar tropecar tropezar troyano trunco tto tucumano tumbar
tumor tunecino tunel turbio turbulento turistica turistico turisticos turno tutelar tutor tutoria tuve tuvo
ubicar ubicuo ud uds ulcera ultima ultimar ultimas ultimo ultimos ultramarino ultrapassar umbral umbrio una
unico unicos unificar uniforme uniformizar union unir universal univoco urbano urbanos urgencia urgente urinar
uruguayo usar uso usuario usufruir usurpar uterino util utilizar uzbeco uzbeko va vaca vaciar vacilar vacinar
vacio vacuna vacunar vacuno vagabundo vaguear vale valer validar valido valiente valle vallisoletano valor
valorar valorizar vamos van vandalo vaporizar vaquero variable variante variar variopinto varrer vasallo
vascon vascongado vasculhar vaso vaya ve vea veces vecindario vecino vectorial vegetal vejez vela velejar
velludo vena vencer vender vendra veneno venerar venezolano venga venganza vengar venir venta ventana ventilar
veo ver veraniego verano verbal verbalizar verdad verdadera verdadero verde verdes verguenza verificar
versatil verter vertical vertigo vespertino vestir veterano vetusto vez vi via viajar viaje vibrar vicio
victima victoria vida video videojuego videollamada viejo viejos viene vienen viento vientre vigiar vigilar
vigorar vigues vikingo villa villano vimos vincular vinculo vingar vinieron vino vio violar violencia violento
virgen virtual virulento visible visigodo vision visita visitante visitar vislumbrar vista visto visual
visualizar vital vitamina vitreo viudo viva vivido vivienda vivir vivo vizcaino vocales volar volcar voltar
voltear volumen voluntad volver vomitar vomito votante voy voz vuelo vuelta vuelto vuelve vuelven vulnerable
vulnerar xenofobo xerofilo xingar yate yendo yerno yucateco yugoslavo zamorano zangar zapato zapoteco
zaragozano zarpar zombar zona zumbido
`);
