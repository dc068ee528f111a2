import { WordList } from '../text/WordList';

/** Partly from Faker. See NOTICE.md. */
export const SURNAMES = new WordList(`
abbott abdi abdullah abernathy abeyta abiodun abiola abodunrin abosede abrego abreu abshire acevedo achari
acharya acheampong acosta acuna adadevoh adam adamczak adamczyk adame adamek adamiak adamiec adamowicz adams
adamski adamus adaobi adcock adebayo adegboye adegoke ademayowa ademola adeniyan adeogun adeoluwa aderinsola
aderonke adesina adewale adewunmi adewura adeyemi adeyemo adiga adomah adomako adongo adorno adusei adutwum
afirifa afoakwa afolabi afunku agarwal agboola agnes agosto aguayo aguiar aguilar aguilera aguirre agyapong
agyare agyei agyemang ahluwalia ahmed ahortor ahuja aigbiniode ajakaiye ajose akeem akerele akhtar akintade
akoto akowua akyeampong akyena alanis alaniz alarcon alba albertyn albuquerque alcala alcantar alcaraz
alejandro aleksandrowicz aleman alexander alfaro ali alicea aligbe almanza almaraz almeida almonte alonso
alonzo altamirano altenwerth alva alvarado alvarez alves amado amador amaechi amaral amaya amin aminat amla
amoa amoako amoasi amorim ampadu ampofo amponsah anaya anda andersen anderson andersson andorful andrade andre
andrzejczak andrzejewski anguiano angulo anjos ankra ankunding anokye ansa antczak antunes antwi aparicio
apodaca aponte appia appiah aragao aragon arana aranda araujo arce archuleta arellano aremu arenas arevalo
arguello arias armas armendariz armenta armijo armstrong arnaud arora arredondo arreola arriaga arroyo arslan
arteaga asamoa asamoah asan asante asare asenso ashley asiama asiedu assis assuncao atanda atencio aubert
aubry auer aufderhar augustyn augustyniak avalos avila aviles awuah ayala aydin ayisat ayobami ayomide azevedo
aziz baafi baah baawia babalola babatunde baca bacher badillo badu baez baeza baginski bahena bahringer bailey
bakowski balcerzak balderas balistreri ballesteros balogun baloyi bamisebi banach banas banasiak banasik banda
bandopadhyay banerjee banuelos baptista barajas baran baranowski baranski barbier barbosa barela baron
barragan barraza barre barrera barreto barrientos barrios barros barrows bartczak bartell bartkowiak bartnik
bartoletti barton bartosik bashirian bastos batista batz bauch bauer baumbach bayer beahan beatty becerra
bechtelar becker bednar bednarczyk bednarek bednarski bednarz beer begum beier bello belmonte beltran
benavides benavidez benitez benjamin benoit berg berge berger bergnaum bergstrom bermudez bernal bernard
bernhard bernier berrios bertrand bester betancourt bezerra bhadresha bhana bharadwaj bhat bhatia bhatt
bhattacharya bhattathiri bhengu bialas bialek bialkowski bianchi biedrzynski bielak bielawski bielecki bielski
bieniek bienkowski biernacki biernat bilski bins bittencourt blanc blanchard blanckenberg blanco blanda
blaszczak blaszczyk blick block boadi boadu boahen boakye boaten boateng bober bochenek bode boehm bogan
bogisich bogucki bogusz bona bongo bonilla bonnet bonsra bonsu borek borer borges borkowski borowiec borowski
borrego bosco bose bosman botello botsford boucher bourgeois boyer boyle bozek bradtke braga brakus branco
brandao braun bravo breitenberg brekke brennan breton briones briseno brito broda bromfield brown bruen brun
brunet brzezinski brzozowski buckridge buczek buczkowski buczynski budzinski budzynski bueno bui bujak
bukowski burgos burzynski busari bustamante bustos butt byrne caballero caban cabral cabrera cadena caldeira
caldera calderon calvillo camacho camargo camarillo cameron campbell campos canales candelaria cano cantu
caraballo carbajal cardenas cardona cardoso carmona carneiro caron carpentier carranza carrasco carrasquillo
carre carreon carrera carrero carrillo carrion carroll carter cartwright carvajal carvalho casanova casares
casarez casas casillas casper cassim cassin castaneda castellanos castillo castro cavalcante cavalcanti
cavazos cazares ceballos cebula cedillo ceja celik centeno cepeda cerda cervantes cervantez chacon champlin
chan chang chapa charles charpentier chatterjee chattopadhyay chaturvedi chaudhry chavarria chavez chen cheng
chetty cheung chevalier chibike chibuike chidinma chidozie chin chmiel chmielewski chmura cho choi chojnacki
chojnowski cholewa chopra chow chowdhury christian christiansen chrzanowski chu chudzik chung cichocki cichon
cichy ciesielski ciesla cieslak cieslik cintron cisneros ciszewski clare clark clarke clement coelho cohen
cole colin collado collazo collet collier collins colombo colon colunga concepcion conn connelly conroy
considine contreras cook cordero cordova corkery cormier cornejo corona coronado corral corrales correa
correia cortes cortez corwin costa cotto cousin coutinho covarrubias cremin crespo crist crona cronin crooks
cruickshank cruz cuellar cullinan cummerata cummings cunha curiel cybulski cygan czaja czajka czajkowski
czapla czarnecki czech czechowski czekaj czerniak czerwinski czyz czyzewski daako dabek dabkowski dabrowski
dach dang daniel danso dantas dare darko darteh dartey das daugherty david davies davila davis deane debowski
debski deckow delacruz delafuente delagarza delao delapaz delarosa delatorre deleon delgadillo delgado delrio
delvalle demir denesik denis desai deschamps deshpande devar dhawan dhlamini diallo diaz dibbert dickens dicki
dickinson dietrich dimitrov dinh diop dixon djokoto dlamini dlugosz dobosz dobrowolski dobrzynski doherty
domagala domanski domingues dominguez dominiak dominquez donkor donnelly dooley douglas dower doyle drabik
drozd drozdowski drozdz drzewiecki duah duarte dubashi dube dubiel dubois dubuque duda dudek dudziak dudzik
dudzinski duenas dufour dumas dumont duong dupont dupuis dupuy duran durand durgan duszynski dutta duval
dwamena dwivedi dziedzic dziuba dzokoto ebert ebubechukwu echevarria edwards effertz egbochukwu ehigiator
ekwueme elebiyo elizabeth elizondo elworthy emard embranthiri emmanuel emmerich enriquez erdman eriksson
ernser escalante escamilla escobar escobedo esparza espinal espino espinosa espinoza esposito esquibel
esquivel esteves estevez esther estrada evans fabre fadel fagundes fahey fajardo falcao falkowski faria farias
farouk farrell fasayo faure feeney feest feil feldman feliciano fernandes fernandez ferrari ferraz ferreira
ferrer ferry fichardt fidelis fierro figueiredo figueroa fijalkowski filipek filipiak filipowicz fischer fish
fisher fitzgerald flak flanagan flatley fleury flis florczak florek flores florez fofie fonseca fontaine
fontes fosu fournier frackowiak fraczek fraga frami franco francois franecki franey frankowski fratczak freire
freitas frias friedman friesen fritsch fuentes fujita fuller funk funmilayo furman furtado gadomski gaillard
gaitan gajda gajewski galarza galazka galindo galka gall gallagher gallardo gallegos galvan galvao galvez
gamboa gamez ganaka gandhi gao gaona garay garcia garden garibay garica garnier garrido garza gasior
gasiorowski gaspar gastelum gauthier gautier gawel gawlik gawron gawronski gaytan gbadamosi gbogboade gerard
gerhold gerlach ghosh gibbs gibson gill girard giraud giron gislason glab gleason gleichner glogowski glover
glowacki godinez godlewski godoy golab goldberg goldner goldstein golebiewski golebiowski golec gollum gomes
gomez goncalves gonzales gonzalez goodwin goonam gora goral gorczany gordhan gorecki gorka gorniak gorny
gorski gottlieb gouveia govender gowda goyette grabowski grace gracia graczyk grady graham granado granados
grant green greenberg greenfelder greenholt griego griffiths grijalva grimes grochowski grudzien gruszczynski
gruszka grzegorczyk grzelak grzesiak grzesik grzeskowiak grzyb grzybowski grzywacz guajardo guardado guedes
guerin guerra guerreiro guerrero guevara guha guillaume guillen guillot guimaraes gulgowski guneta guo gupta
gurule gusikowski gutierrez gutkowski gutmann gutowski guyot guzik guzman gwozdz gwozdzik gyamfi gyasi haag
habeeb hackett haddad hagenes hahn hajduk hakim haley hall halvorson hamill hamilton hammes hand hane hanifat
hansen harber haro harris hartmann harvey hashemi hassan hathorn hauck hayes hayworth heaney hearne heathcote
hegmann heidenreich heller henderson henriques henriquez henry heredia herman hermann hermiston hernadez
hernandes hernandez herrera herzog hessel hettinger hickle hidalgo hill hilll hills hilpert hinojosa hintz
hirthe hitchinson hlatshwayo hlongwane hoang hodkiewicz hoeger hoffman holguin homenick hoppe horne horvath
hossain hosseini howe howell hsu huang hubert hudson huel huels huerta huet hughes huixtlacatl hurtado hussain
huynh hyatt ibarra ibrahim iglesias irizarry isaac ismail isokun israel ito ivanov ivanova iwanowski iwanski
iyalla iyengar iyer izdebski jablonski jackowski jackson jacobi jacobs jacobson jacquet jagiello jagielski
jagodzinski jaime jaimes jain jakubiak jakubowski james jamiu janas jangid janiak janicki janik janiszewski
jankowiak jankowski janowski jansen janus janusz januszewski jaquez jaramillo jaros jarosz jarzabek jasinski
jaskiewicz jaskolski jasso jast jastrzebski jaworski jean jedrzejczak jedrzejczyk jedrzejewski jenkins jensen
jerde jesus jezierski jiang jimenez jiminez jimoh johansson johar johns johnson johnston joly jones joseph
joshi joshua jovanovic jozwiak jozwik juarez julien jung jurado jurek jurkiewicz jurkowski justina juszczak
kacprzak kaczmarczyk kaczmarek kaczmarski kaczor kaczorowski kaczynski kadar kakkar kaleta kalinowski kalisz
kaluza kalyan kamal kamara kamat kaminski kanaria kanea kang kania kaniewski kanimal kaniyar kano kanzaki
kaplan kapoor kapusta kara karam karan karas karczewski kardache karem karen karikari karimi karpinski
karwowski kasperek kasprzak kasprzyk kassulke kaszuba katherine kathrada kato katz kaul kaur kautzer kawa
kawecki kaya kayode kazmierczak kedzierski kedziora keebler keeling keith kelly kemmer kemp kempis kennedy
kepa kerluke kertzmann kessler khalid khalil khan khanna khatri khoury khoza khumalu khuzwayo kiehn kielbasa
kihn kilback kim kimberly kindelan king kirlin kisiel kita klein klimczak klimek kling klocko klos klosowski
klusener kmiec kmiecik knapik kobayashi kobus kocchar koch koelpin koenig koepp kogut kohler kolakowski kolasa
kolodziej kolodziejczyk kolodziejski komorowski konieczna konieczny konopelski konopka koomson kopczynski
kopec koper korta kortajarena korzeniowski kosinski kosowski koss kostecki kostrzewa kotowski kovac kovacek
kovacs kowal kowalczuk kowalczyk kowalewski kowalik kowalski koza kozak kozey koziel koziol kozlowski krajcik
krajewski krakowiak kranz krasnova krauel krawczyk krawiec kreiger kris krishnan krol krolikowski kruk
krukowski krupa krupinski kruszewski krysiak krzeminski krzyzanowski kshlerin ksiazek kubacki kubheka kubiak
kubica kubicki kubik kucharczyk kucharski kuchta kucinski kuczynski kuhic kuhlman kuhn kujawa kujawski kula
kulas kulesza kulig kulik kulinski kumar kumi kunde kunene kunze kuphal kurek kurowski kusi kutch kuvalis
kuzmina kuznetsov kwaakye kwarteng kwasniewski kwiatkowski kwiecien kwiecinski kyei kyra labadie laboy lacerda
lach lacroix ladega laine lakin lam lambert lang langosh langworth lapinski lara larkin larsen larson larsson
laskowski lasota latifat lau laureano laurent lawal leal leannon leao lebron lebsack lech leclerc leclercq
lecomte ledesma ledner lee lefebvre lefevre leffler legrand legros lehner leite leiva lemaire lemke lemoine
lemos lemus lenart leon leonard lerma leroux leroy lesch lesiak lesniak lesniewski leszczynski letsoalo leung
leuschke levine levy lewandowski lewicki lewis leyva liang lim lima limon lin linares lind lindgren linsey
lipinski lipka lipski lira lisiecki lisowski littel little liu llamas lockman loera lomeli longoria lopes
lopez louis loureiro lourenco lourinho lovato lowe loya lozada lozano lubowitz lucas lucero lucio luczak
lueilwitz luettgen luevano lugo lukasiewicz lukasik lukaszewski luna lynch mabaso mabunda macdonald macedo
macejkovic macgyver machado maciag macias maciejewski mackiewicz mackowiak madej madera madrid madrigal
maestas magalhaes magana maggio mahabeer mahajan mahlangu mahmoud maia maillard majcher majchrzak majewski
majka makhanya makowski makuachukwu malave maldonado malec malecki malek malhotra malicki malik malinowski
maliszewski maluleke mann mansell mansour mante manzanares marar marchal marchand marchewka marciniak
marcinkowski marczak marek mares marie marin marinho mariz markham markiewicz markowski marks marquardt
marques marquez marrero marroquin marszalek martin martinez martins marty marvin maryam maryjane marzec
mascarenas maseko maslanka maslowski mason masson mata mateo mathebula mathieu matias matos matusiak matuszak
matuszewski matysiak maya mayer mayert mayorga mayowa mazibuko mazur mazurek mazurkiewicz mbatha mcclure
mccullough mcdermott mcglynn mchunu mckenzie mclaren mclaughlin mclean mcmillan medeiros medhurst medina
medrano mehra mehrotra mehta meireles mejia melendez melgar mello melo mena menard menchaca mendes mendez
mendonca mendoza menendez menezes menon mensa mensah meraz mercado mercier merino mertz mesa mesquita metz
meunier meyer meza mhlanga mhlongo michalak michalczyk michalek michalik michalowski michalski michel
mielczarek mierzejewski mika miklas mikolajczak mikolajczyk mikulski milczarek milewski miller mills milton
miracle miramontes miranda mireles mishra misiak miskiewicz misztal mitchell mkhize mlynarczyk mngomezulu
mnisi mobolaji modise modzelewski moen mofokeng mogbadunade mohamed mohr mojica mokwena molefe molenda molina
moloi monahan mondragon monroy montalvo montanez montano monteiro montemayor montenegro montero monteros
montes montez montoya moonsamy moore moosa mora moraes morais morales morar morawski moreau moreira morel
moreno morgan morin morissette morrison mosciski moses moss mota motalo motaung motloung motyka moulin moura
moya mphahlele mraz mroczek mroczkowski mroz mrozek mthembu mthethwa mtshali mucha mudau mueller muinat
mukaram mukherjee mukhopadhyay muller munguia muniz munoz munsamy murawski murazik murillo muro murphy murray
musial mustapha muszynski mutiat mwangi nader nagy naik nair najera nakamura nambeesan namboothiri nanez
napierala naranjo narvaez nascimento nasser natera nava navarrete navarro nawrocki nawrot nayar nazario ndaba
ndlovu ndukwu negrete negron nehru neto nevarez neves ngcobo ngozi ngubane nguyen ngwenya nhlapo nicolas
niedziela niedzielski niedzwiecki niekerk nielsen niemczyk niemiec nienow nieto nieves niewiadomski nikolaus
nino nitzsche nkansa nkansah nkomo nkosi nkrumah nobre nobrega noel noga nogueira nojeem nolan noriega novak
nowacki nowaczyk nowak nowakowski nowicki nowinski nsia ntiamoa ntim ntuli nunes nunez nwachukwu nwogu nwosu
nwuzor nxumalo nyaako nyame nyantakyi obeng oberbrunner obi obiageli obianuju ocampo ocasio ochoa ochse
odunayo ofori ofosu ogunbanwo ogunwande ojeda okafor okeke okonkwo okoro okpattah okuneva okunola okyere
oladeji oladimeji olaoluwa olasunkanmi olawale olczak olejniczak olejnik oliphant oliva olivares olivarez
olivas oliveira olivera olivier olivo olmos olsen olson olszewski olubukola olubunmi olufeyikemi olumide
olutola oluwakemi oluwanisola oluwaseun oluwaseyi oluwashina oluwatosin olvera omani omobolaji omobolanle
omolara omosanya omowale ondricka onohinosen onose ontiveros onyinyechukwu opeyemi opoku oppong opuku oquendo
ordonez orellana orlowski ornelas orosco orozco orta ortega ortiz orzechowski osei osinski osorio ossowski
ostrowski osuagwu otero otiwa otuo owczarek owen owusu oyebola oyelude oyinkansola ozturk ozuna pabon pacheco
pacocha paczkowski padberg padilla padron paez pagac pagan paiva pajak pakula palacios palacz palka palomino
palomo paluch pandey panek panicker pantoja papadopoulos paredes paris parisian park parker parkin parnell
parra partida partyka pasternak paszkowski patel paterson patil patino paucek paul pawelec pawlak pawlicki
pawlik pawlikowski pawlowski pedraza pedroza peixoto pelayo pena perales peralta perea pereira peres perez
perrin perrot peter peterson petit petrov petrovic pfannerstill pfeffer pham phan philippe phillips piasecki
piatek piatkowski picard pichardo piechota pieczek piekarski pierre pietras pietruszka pietrzak pietrzyk
pilarski pilat pilch pilla pillai pillay pimentel pina pineda pinheiro pinho pinto piorkowski piotrowicz
piotrowski pires pithey piwowarczyk pizarro plonka pluta podgorski poirier polak polanco pollich pollock ponce
pons poore popescu poplawski popov porebski porras portillo posada pothuvaal pouros powell powlowski prado
prajapat preciado predovic prempeh prevost price prieto prince prinsloo procter prohaska prokop prosacco prus
przybyl przybyla przybylski przybysz ptak puchalski puente puga pulido purdy pytel quartey queiroz quesada
quevedo quezada quigley quinn quinones quinonez quinta quintairos quintana quintanilla quintela quintero
quiros quiroz quitzon qureshi raczynski radecki radomski rael rahman rakowski raman ramirez ramon ramos rana
rangel rao raposo rascon ratajczak rath ratke raya raynor razo reddy rees regalado reichel reichert reid
reilly reinger reis rempel remy renard renaud renault rendon renner renteria resendez reyes reyna reynolds
reynoso rezende ribeiro ricci rice richard richards richardson rico rincon riojas rios rippin ritchie rivas
rivera rivero riviere robak robel robert roberts robertson robin robinson robledo robles rocha roche rodarte
rodrigez rodrigues rodriguez rodriquez rogahn rogala rogalski roger rogowski rohan rojas rojek rojo roldan
rolfson rolland rolon romaguera romano romanowski romero romo roob roque rosa rosado rosales rosario rosas
rose rosen rosenbaum rosenberg rosiak rosinski ross rossi rousseau roussel roux rowe roybal royer rozanski
rozycki rubio rucinski rudnicki rudzinski rudzki ruecker ruelas ruiz runolfsdottir runolfsson runte rusin
russel russo rutherford rutkowski ryan rybak rybarczyk rybicki rzepka saavedra sabdat sadowski saenz safo
saheed saini saito saiz salami salas salazar salcedo salcido saldana saldivar saleh salgado salinas samaniego
sampaio samuel sanabria sanches sanchez sandhu sandoval sanford sans santacruz santana santiago santillan
santos sanusi sarabia sarah saraiva sarpong sato satterfield sauceda saucedo sauer sawayn sawicki schaden
schaefer schamberger schiller schimmel schinner schmeler schmidt schmitt schneider schoen schowalter schroeder
schulist schultz schumm schuppe schuster schwartz schwarz scott sedillo segovia segunmaru segura seixas
sekinat sen senger sepulveda serafin serna serra serrano serrato sethi sevilla shah shanahan shapiro sharma
sheikh shields shin shongwe shukla sibiya siddiqui siedlecki sienkiewicz sieradzki sierra sikora sikorski
silva silveira silverman simoes simon simonis sinclair singh sinha sipes siqueira sisneros sitek sithole siwek
skalski skiba skibinski skiles skoczylas skora skowron skowronek skowronski skrzypczak skrzypek slawinski
sliwa sliwinski slowik slowinski slusarczyk smirnov smith smitham smolinski smyth snooke soares sobczak
sobczyk sobieraj sobolewski socha sochacki sokol sokolov sokolowski solano solis soliz solorio solorzano
soltys soltysiak somayaji soria sosa sosnowski sotelo soto sousa souza sowa sowinski spencer spinka sporer
srinivasan sroka stachowiak stachowicz stachura stachurski stamm stanek stanislawski staniszewski stankiewicz
stanton stark stasiak staszewski stawicki stec stefaniak stefanski stehr stein stelmach stepien stepniak
steuber stewart stiedemann stokes stolarczyk stolarski stoltenberg stracke streich stroman strosin strzelczyk
strzelecki suarez subramanian sulaimon surma suski suthar suzuki swaniawski swiatek swiderski swierczynski
swift sylvester symcox szafranski szatkowski szczepaniak szczepanik szczepanski szczerba szczesna szczesniak
szczesny szczygiel szelag szewczyk szostak szulc szwarc szwed szydlowski szymanski szymczak szymczyk
szymkowiak szyszka tafoya tagore taiwo takahashi takyi talwar tamayo tamez tamunoemi tan tanaka tandon tang
tapia tarnowski tavares tawia taylor teixeira tejada tejeda teles tella tellez tello temitope teran terrazas
terry thiel thomas thompson thomson tijerina tillman tirado tkaczyk tokarski toledo tolulope tomala
tomaszewski tomczak tomczyk tomys toro torp torphy torres torrez tovar towne tracz tran trantow traore trejo
tremblay treutel trevino trivedi trojanowski tromp trujillo truong truter trzcinski trzeciak tsabalala
tsotetsi tuckett turcotte turek turner tutu twardowski tweneboa twumasi uchechi ulibarri ulloa ullrich upton
urban urbanczyk urbanek urbaniak urbanowicz urbanski urbina urena urias uribe urrutia vaca valadares valadez
valdes valdez valdivia valencia valente valentin valenzuela valladares valle vallejo valles valverde
vandervort vanegas varela vargas varma varman varrier vasconcelos vasquez vasseur vazquez vega veiga vela
velasco velasquez velazquez velez veliz veloso venegas venter vera verdugo verduzco vergara verma veum viana
vicente vidal vieira viera vigil villa villagomez villalobos villalpando villanueva villareal villarreal
villasenor villegas vincent volkman volkov vonrueden waelchi wagner walczak walker walkowiak walsh walter wang
warchol ward wasiak wasik wasilewski wasiu wasowski watanabe waters watsica watson wawrzyniak weber wegrzyn
wehner weimann weiss weissnat welch wesley wesolowski west white wiacek wiafe wiecek wieckowski wieczorek
wiegand wierzbicki wilcox wilczek wilczynski wilderman wilk wilkinson will williams williamson willms
willoughby wilson windler winiarski wintheiser wisniewski wisoky wisozk witczak witek witkowski witting wiza
wlodarczyk wlodarski wnuk wojcicki wojciechowski wojcik wojtas wojtasik wojtczak wojtkowiak wojtowicz wolak
wolf wolff wolinski wolny wolski wong wood wozniak wright wrobel wroblewski wrona wronski wuckert wunsch
wuraola wyman wypych wysocki wyszynski xaba xacon xairo xana xavier xenia xiana xicoy yaamoa yadav yago yamada
yamamoto yami yanes yanez yang yaqub yawson ybarra yeboa yeboah yebra yilmaz yirenkyi yoon yoshida yost young
yundt yunta yussuf zabaleta zablocki zaborowski zagorski zajac zajaczkowski zakrzewski zalewski zamarreno
zamarripa zambrana zambrano zamora zamudio zapata zaragoza zarate zareba zaremba zarzycki zavala zawada
zawadzki zayas zboncak zdunek zebrowski zelaya zemlak zepeda zhang zhao zheng zhou zhu zieba zielinski
zielonka ziemann zieme zietek zimmerman ziolkowski zmuda zondi zukowski zulauf zulu zuma zungu zuniga zurawski
zurek zwane zwolinski zych zygmunt zyla
`);
