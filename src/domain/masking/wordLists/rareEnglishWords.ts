import { SortedWordList } from '../text/SortedWordList';

/** From SCOWL. Many are also names, so they excuse only a word without a telling capital. */
export const RARE_ENGLISH_WORDS = new SortedWordList(`
abaft abalone abase abattoir abbe abbess abductee abductor abeam abetters abettor abjure abloom abnegates
abominably abominates abracadabra abrade abrasion abrogates abscissa absinth absinthe abstainers abstractedly
abstractnesses abut abuzz acacia academical academician acanthus accessibly accession accruals accumulator
acetaminophen acetates acetone acetylene achoo acidifies acme acolyte aconite acoustical acrostics actinium
actualise actualize actuates actuator adagio addend addenda adders addle adduce adenoidal adenoids adieu adios
adipose adjudge adjure adjusters adjutants adman admen administrates admixture adorably adoringly adrenals
adulates adulterants adulterer adulteress adumbrates adventuresome adventuress advisedly adware adze aegis
aerates aerator aerie aerobatics aerodynamically aerofoil aeronautical aeronautics aesthete afforest affray
afghan aficionado afire aflutter aforethought afoul afterbirth afterburner aftercare afterglow aftertaste
afterword agape agar agates agave agglomerates agglutinates aggrandise aggrandize agleam aglitter agog
agrarian agribusinesses ague ahem aileron airbrush airdrop airfoil airhead airlift airman airmen airship
airsick airway akimbo albacore albatross albs albumen albumin alder alfresco algebraically alkaloids allegro
alleluia allergen alleyway allover allspice allusively alluvium aloe alpaca alphabetise alphabetize altimeter
altruistically alum amalgam amanuenses amaranth amaryllises amazon ambassadorship ambergris ambulatories
amidships amigo amino ammeter ammo amniocenteses amortise amortize amours amperage ampule anaconda analysers
analyzers anapest anarchically ancestress anchorite anchorpeople anchorperson ancillaries andante andiron
androgen anemometer anemones aneurysm angina angioplasties angiosperm angleworm angora angstrom angularities
animatedly animator anime animus anion anise ankh anklet anneal annihilator annular anode anodyne anopheles
ante antecedents antechamber antedates antediluvian anterior anteroom anther anthologise anthologize
anthracite anthropoids anti antiaircraft anticlockwise anticyclone antidepressants antigen antihero antiknock
antimatter antiparticle antipasti antipasto antipersonnel antiphonals antipodes antiquarian antiquaries
antiseptically antithetical antitoxin antivirals antivirus antiwar apace apathetically aphasics aphelion aphid
apiaries apogee apostasies apostates apothecaries apotheoses appeasers appellants appendectomies appertain
applejack applique appraisers appreciably apps appurtenances apropos apse aqua aquaculture aquanaut aquaplane
aquavit aquifer arabesque arachnid arboreal arboretum arborvitae arbutuses archaically archangel
archbishoprics archdeacon archdiocese archduke archenemies archetype argon argosies argot argyle aright
aristocratically arithmetical armada armature armlet armorers armourers armrest arpeggio arrangers arrogates
arrowhead arrowroot arroyos artfully arthropod artier artiest artificers artiste artlessly ascendants ascots
ashier ashiest ashram asinine asininities aspartame asperities aspics aspirates asps assay assemblage
asseverates assiduously assize assuage aster astern astir astoundingly astrakhan astronautics astrophysics
asunder asymmetrical asymptotically atelier athletically atmospherically atoll atomiser atomizer atop atria
atrium atrophies attar attenuates attitudinise attitudinize attributively atwitter atypical audiophile auger
aught augur auguries auks aureole auricle autocratically autoimmune automaton autopilot avast avatar avengers
aver avian aviaries aviatrices aviatrix avionics avoidably avoirdupois avowedly avuncular aweigh awestruck
awls axiomatically axon ayatollah azimuth baas babblers babel babushka babyhood baccalaureates bacchanalian
bacchanals bacilli bacillus backache backbit backbite backbiters backbitten backboard backdates backfield
backhoe backpedal backrest backslapper backslid backslide backsliders backspin backstairs backstop backstories
backstretch backwash backwater bacteriological badinage bagatelle bailiwick bailout baize balalaika balderdash
baleen balefully balkier balkiest balky balladeer ballplayer ballpoint ballsier ballsiest ballyhoo balsa
balsam baluster balustrade bandoleer bane bankbook bankroll banns banshee bantam bantamweight banyan baobab
baptisteries barbacoa barbarities barberries barbershop barf barista barium barkers barmaid barnstorm
baronesses baronet barracuda barrow basal basalt baseboard baseman basemen bashfully basilica bassinet basso
bast bastardise bastardize bathers bathhouse bathmat bathos batik batsmen batten battier battiest baubles
bauxite bayberries bazillion bazooka beachcomber beachhead beanbag bearskin beastlier beastliest beatifies
beatitude beatnik beaus beauteously beautifier becalm beck becomingly bedazzle bedeck bedevil bedfellow
bedroll bedsore bedstead beechnut beefburger beefsteak beekeeper beep befog befoul befuddle begat beget begone
begonia begot begotten begrudgingly beguilingly behemoth behest beholden behoove behove belay beleaguer
belladonna bellicose bellwether bellyache bellyfuls benefactress benefice beneficently benumb benzene bergs
beriberi berm beryllium beryls besiegers besmirch besom besot bespeak bespoke bespoken bestiaries bestir
bestowal bestridden bestride bestrode betake betaken bethink bethought betide betoken betook betrayers betroth
betwixt bevellings bevies bewail biannually biathlon bibliographer bibliographical bibliophile bicuspid
biddies bidet bier bifocal bifurcates bighorn bight bilge bilk billet billies binderies binnacle biofeedback
biomedical biophysics biorhythm biosphere bipartite bipedal bipolar birdbath birdhouse birdies birdwatcher
biretta birthers birthright birthstone bisector bishoprics bismuth bisque bistro bitcoin bitingly bittern
bitters bitumen bivalve bivouac blackball blackguard blackthorn blah blamelessly blarney blasphemers blasters
blazon bleeders bleep blench blessedly blinders blindside blintz blintze blockhouse bloodlessly bloodmobile
bloodsucker bloomers blowers blowgun blowsier blowsiest blowzier blowziest bluebottle bluefishes bluejacket
bluenose bluestockings bluffers blunderbuss blunderers boasters boaters boatman boatmen boatswain bobbies
bobbles bobolink bobtail bobwhite bodega bodkin bogey boggier boggiest bogie bola boldface bole bolero boll
bombardier bombast bonbon bondsman bondsmen bonehead boners bong bonito bonnier bonniest bonsai boob boodle
bookmobile bookseller bookshelves boondoggle bootblack boozier booziest borax bordello borderland borers boron
borscht bosh botnet boudoir bouffants bouillabaisse bouillon bounden bounders boutonniere bowdlerise
bowdlerize bowers bowlers bowman bowmen bowsprit bowstrings boxwood boysenberries bozo bracken bract brads
braggers braille brainteaser brakeman brakemen brambles brattier brattiest bravura brawlers breadfruit
breakage breakers breastbone breastplates breastwork breathier breathiest breech breviaries briar brickbat
bridgehead bridgework brier brig brigand brigandage brigantine brinkmanship briquette brisket bristlier
bristliest bristly broadband broadcloth broadloom broadsword brogan bromide bromine bronchi bronchus
brontosaur brontosaurus brooders brouhaha brownout bruin bruisers brunets brushwood buccaneer buckboard
bucketfuls buckeyes bucklers buckram bucksaw buckshot buckskin buckteeth bucktooth buckwheat buckyball
bucolics budgerigar budgie bugaboo bugbear builtin bulgier bulgiest bulimics bulkhead bullfinch bullhorn
bullock bullpen bullrings bulrush bulwark bumblers bumpkin bunghole bunkhouse bunkum bunt buntings burdock
bureaucratically burg burgeon burgher burka burlesque burnoose burnout burqa burrito burs bursitis busbies
bushings bushman bushmen bushwhack bushwhackers butane butch butterfat butterier butteriest butternut buzzkill
byline byplay byproduct byword cabal cabana cabinetmaker cablecast cablegram caboodle cacophonies cadenza
cadge cadgers cadmium caducei caduceus caesium caesura caftan cagily cairn caisson calabash calamine calcifies
calcine calcite calfskin calibrator caliper caliph caliphates calisthenics calligrapher calliope callisthenics
calumniates calumnies calypso calyx camber cambium camisole campanile campfire camphor campier campiest
camshaft canape canard canasta cancan candelabra candelabrum cannibalise cannibalize cannonade canonise
canonize cantata canticle cantilever canto cantons cantor canvasback capaciously caparison caplet capon
capstan captaincies carafe carapace caraway carbide carbine carboys carbs carbuncle carcinogen carcinoma
cardio cardiogram cardiovascular cardsharp caregiver caret careworn carfare caries carillon carmines carnelian
caroler caroller carom carotid carousal carousers carpal carpel carpetbag carpetbaggers carpi carport carpus
carrel carryall carsick carvers caryatid casein caseload cashback cassava cassock castanet castigator castor
catacomb catafalque cataleptics catalogers cataloguers catalpa catalyse catalyze catarrh catastrophically
catatonics catbird catboat catchall catchers catchphrase catchword catechise catechize caterwaul catgut
catharses cathartics catheter cathode catkin cattail cattleman cattlemen caudal cauldron caustically cauterise
cauterize cavalcade cavalryman cavalrymen cavil cavillings cayenne cedilla celebrants celesta cellulite
cenotaph censer censoriously centaur centenarian centerfold centigram centiliter centilitre centime centrefold
centrifugal centurions cerebellum cerebra cerebrum cerise certitude cerulean cesium cession cetacean chaffinch
chairlift chaise chamberlain chambermaid chambray chamois chamomile chancel chancelleries chanceries chancier
chanciest chandlers changelings chanters chantey chanticleer chaotically chaparrals chaplaincies chaplet
charbroil chargers charier chariest charily charioteer charmingly chartreuse charwoman charwomen chasers
chasubles chatelaine chattel chatterer checkroom cheekier cheekiest cheeky cheerlessly cheesier cheesiest
chemise chenille cheroot chervil chessman chessmen chevron chewers chiaroscuro chicaneries chichi chickenpox
chickpea chickweed chicle chicories chigger chignon chilblain chillers chimera chimerical chinchilla chinstrap
chintzier chintziest chiropractics chirrup chiselers chisellers chit chitin chitterlings chloride
chlorofluorocarbon chock chokers choler chomp chorale chorister chroniclers chronometer chrysalis chuckhole
churchman churchmen churchyard churl chutney ciabatta cicada cicatrices cicatrix cigarillo cilantro cilium
cinchona cincture cinnabar circadian circlet circularise circularize circumnavigates circumscribe circumspect
cirrus citadel citron citronella civet civvies claimants clambake clangor clangour clarion clavichord clavicle
clayey clayier clayiest clearinghouse clematis clerestories clew clinchers clingier clingiest clinkers clit
cloche clodhopper clomp clop clothier cloture cloverleafs cloverleaves clownishly cloys clubfeet clubfoot
clunkers clunkier clunkiest clunky coachman coachmen coagulants coauthor cocci coccus coccyges coccyx cochlea
cochleae cockade cockamamie cockatoo cockerel cockfight cockle cockleshell cockney cockscomb cocksucker
cocksure coda coddle codeine codependents codex codfishes codger codices codicil codifies coequals coeval
coffeecake coffeepot cogitates cognates cognomen cogwheel cohere cohesively cohort coif coiffure coitus cola
colicky coliseum colitis collectivise collectivize colleens collegian collieries colliers collocates colloids
colloquies colloquium collude colonisers colonizers colonnade colonoscopies coloratura colorfast colorfully
colossi colossus colourfast colourfully cols columbines combo comedienne comers comfortingly commendably
commingle commissar commissariat commissaries committals commode commoners communicants compactor companionway
comparably compatibly compellingly compendium competencies complainants complainers complaisantly comport
compositor compote compressor comptroller concavities concentrically conceptualise conceptualize concertina
concertmaster concessionaire conch conciliator conclave concomitants concubine condensers condescendingly
condole conduce conduit confab confectioneries confectioners confessedly confessionals confessor confidante
confluences confrere confusedly confusingly confute conga congruities conics conjoin conjoint conjunctivitis
conjuncture conjurers conk connivers conquistador conscript consonances constables constabularies constrictor
constructor contaminants contemporaneously contemptibly continua continuances contractile contrail contralto
contrariwise contretemps contrivances controvert contumely contuse contusion conundrum conveyor convoke
cookeries cookers coolants coolie coon coopers coot cootie copings copra copse copula copycat copywriter
coquette cordite corespondents coriander corm cormorants cornball corncob corneal cornflower cornice cornrow
cornstalk cornucopia corolla coronas coronet corpora corporeal corsair cortege cortical cortices cortisone
coruscates cosign cosignatories cosigners cosine cosmetically cosmically cosmogonies cosmological cosplay
cosponsor cote coterie cotillion cotters cottonmouth cottonseed cotyledon councilman councilmen councilwoman
councilwomen countably counterclaim counterculture counterespionage countermand counteroffer counterpane
counterpoint counterrevolutionaries countersink countersunk countertenor counterweight coupe couplet couplings
courtesan courtier courtlier courtliest coven coverlet covey cowbird cowhand cowl cowlick cowlings cowpoke
cowpox cowpuncher cowslip coxcomb coxswain cozen crackerjack crackup crankcase crankshaft crape craven craw
crawlspace creameries creamers creche credenza creditably creel creepers crematories creosote cress crewman
crewmen cribbage cricketers crier crinoline crone crookedly croppers croquette crosier crossbar crossbeam
crossbones crossbreed crosspiece crosswise crotchet croup croupier croupiest crouton crowdfund crozier
crucibles cruciform crud crudites cruet cruller crumbier crumbiest crumpet cryogenics cryptogram cryptographer
crystalline cubbyhole cubical cubit cuckold cudgel cudgellings cuds culotte cultivator culvert cumin
cummerbund cumuli cumulus cuneiform cunnilingus cunt cupid cupola curacies curates curie curlew curlicue
curmudgeon currycomb cushier cushiest cusp cuspid cuss cutesier cutesiest cutlass cutout cuttlefishes cutup
cyberbully cyberpunk cybersex cyclamen cyclotron cygnet cynosure cytoplasm czarina dabblers dacha dactyl
dactylics dado daffier daffiest daguerreotype daiquiri dairymaid dairyman dairymen dales dalliances dalmatian
damask damnably damson dander dandle dapple daringly dartboard dashiki dashingly datatype dateline daubers
dauntlessly dauphin davenports davit dawdlers daybeds deactivates deadbeat deadbolt deadwood deathblow
deathlike debacle debar debark debaters debauch debenture debs debuggers decamp decants decedents deceivers
decelerates deckhand declaim declassifies declivities decollete decolonise decolonize decommission decompress
decompression decongestants decontaminates decrepitude decrescendo deejay deerskin deescalates defaulters
definers deflector defogger defoliants defoliates deforest defray defrayal defrosters dehumanise dehumanize
dehumidifier dehumidifies deice deicers deleverage deliverers dells delphinium demagnetise demagnetize
demarcates demesne demigod demijohn demilitarise demilitarize demitasse demo demobilise demobilize democratise
democratize demographer demographically demoniac demoniacal demur denature dendrite denier denizen denominates
dentifrice dentin dentine denude deodorisers deodorizers departmentalise departmentalize dependably
depilatories deplane depoliticise depoliticize depopulates depositor depositories depressants deprogram depute
deputise deputize derailleur deregulates derisively dermatitis dermis derogates derriere derringer dervishes
desalinates descants descries desensitise desensitize deservedly desiccates desiderata desideratum desirably
despairingly desperado despicably despoil destruct detainee determinants detoxifies detractor detritus deuce
deuterium devilries deviltries devotionals dewberries dewdrop dewier dewiest dewlap dextrose dharma dhoti
diacritical diacritics diadem diagnostician dialyses dialyzes diametrical diatom dibbles dick dickers dickey
dicta dictum diddle diereses dieters dietetics dietitian diffidently diggers digitalis digraph dilettante
dilly dillydally diminuendo dimmers dimwit dinette dingo dings dinkier dinkiest dinky dint diocesan diode
diorama dioxin dipole dippers dipsomania dipsomaniac directorates directorship dirigibles dirk disabuse
disarrange disassembles disassociates disbar discombobulates discomfit discomfiture discommode discompose
discomposure disconnectedly discontentedly discontinuances discotheque discountenances discouragingly
discussants disdainfully disembodies disembowel disencumber disestablishes disfranchise disgorge disgustedly
dishcloth dishpan dishrag dishwater disincline disinter disinterestedly disjointedly disoblige dispatchers
disport dispossession disproof disputants disreputably disrobe dissembles dissimulates dissuasion distaff
distemper distension distillates distrait disturbingly disunite diuretics diurnally diva divan diviners divot
divvies docents dockyard docs doctrinaire docudrama dodder dodgers doff dogcatcher dogfight dogfishes doggier
doggies doggiest dogie dogmatically dogtrot dolmen dolt domestically doodlers dories dork dorm dormers dormice
dormouse dotage dotcom doth dotingly doublet doubloon doubters doubtlessly douche doughier doughiest doughtier
doughtiest dovetail dowager dowel downbeat downscale downstage downswings dowse doxologies doyen drachma
draftee draftsmanship dragnet dragoon drainers drainpipe dram draughtsmanship drawstrings dray dreadnought
dreamland dreamlike dredgers dressage dribblers driblet drippings drizzly drolleries drolly dromedaries
droopier droopiest droplet droppers drovers drub drubbings druid dryad drywall ducal ducat duchies duckbill
ductile dudgeon duffers dukedom dulcet dulcimer dullard dumbwaiter dungaree dunner dunnest duns duodena
duodenum duplicator durably dusters dustman dweeb dyer dyestuff dyke dyspeptics eaglet earbud earfuls earldom
earthen earthenware earthlings earthward earthwork earwig easternmost eatables eccentrically ecclesiastics
echelon eclat eclectically ecru ecstatically edamame edelweiss edema edgings editorialise editorialize efface
effectuates effervesce effete efficaciously effluents effusion eggbeater eggnog eglantine egress egret eider
eiderdown elan elderberries eldercare electioneer electrocardiogram electrocardiograph electrodynamics
electroencephalogram electroencephalograph electrolyte electromagnet electronica electroplates elegiac
elephantine elide elision elixir ells emancipator emasculates embalmers embolden emend emetics emigre emoji
emollients emos emote emulsifies emus encamp encephalitis enchanters enchantingly enchantress encoders
encouragingly encrust encrypt encyclical endearingly endocrine endorsers endue energisers energizers enervates
enfeebles enfold enforcers engagingly engorge enigmatically enjoin enlargers enlistee enmesh ennobles ennui
enrapture enshroud ensnare entente entertainingly enthrone entomb entomological enviably epee epicure
epicurean epidermal epiglottis episcopal epochal epoxies equably equalisers equalizers equestrienne equipage
equipoise equitably equivocates erectile ergs ermine erotica errata erratum ersatz erythrocyte escapee
escarole escrow escutcheon esoterically espadrille espies esplanade espousal esquire esters estimator etchers
ethnically ethnological etiologies etude eucalypti eucalyptus eugenics euro evangelise evangelize eventfully
eventide eventuates everglade evildoer evince eviscerates ewer exactingly exactitude excavator exchequer
excitingly excoriates excrescences excreta exculpates exec execrates executrices executrix exegeses exemplar
exes exigencies exoplanet exorcise exotically expatiates expectorants expectorates expediences expediters
expeditiously experimenters expiates explicates exploiters expo expostulates expunge expurgates extempore
extemporise extemporize extenuates extirpates extractor extravaganza extrinsically extroversion extrude
extrusion eyefuls eyelet eyepiece eyestrain eyeteeth eyetooth facings factorise factorize factotum fags fain
fairway fairyland faithlessly fakers fakir falconers fallibly falloff fallow falteringly fanboys fandom
fanzine farina farmhand farrow fart farthings fashionista fastnesses fatefully fathead faultlessly faun
feasibly featherweight febrile feckless fecund fedora feebly feelingly feldspar felicities fellatio femur
fencers fennel ferrule ferryboat fervid fest feta fetchingly fetlock fettle fiat fiberboard fibreboard fibula
fibulae fictionalise fictionalize fiddlesticks fiduciaries fief fielders fife figurine filbert filings fillers
fillip filmstrip filtrates finaglers fingerboard fingerings finis finishers fink fireball firebomb firebreak
firebug firefight firehouse fireplug firepower firestorm firetrap firewater firstborn firth fishhook fishwife
fistfuls fisticuffs fitfully fitters fittingly fixates fixedly fixers fixings flab flack flagella flagellates
flagellum flagon flagstaffs flambe flamethrower flan flange flannelette flappers flashbulb flashgun flatbeds
flatboat flatcar flatfeet flatfishes flatfoot flatiron flattop flatware flax flaxen flay fleetingly fleshlier
fleshliest flibbertigibbet flimflam flintier flintiest flintlock floaters floe floorboard florins flotsam flub
flukier flukiest fluky flume flummox fluoresce fluoridates fluorine fluorite fluorocarbon fluoroscope flybys
flycatcher flyleaf flyleaves flypaper flysheet flyspeck flyweight flywheel fobs foldaway folio fondants fondue
fooleries foolscap footballers footfall footman footmen footrest footsore fops foragers forbiddingly forebear
forecasters forecastle forefeet forefoot foregather foreknowledge forelock foremast forename forenoon
foreordain foresail foreshorten foresters forevermore forewoman forewomen forfeiture forgather forgetfully
formlessly formulaic forsooth forsythia fortissimo fountainhead fourfold fourscore foursome foursquare
foxglove foxhound frack framers franchisee franchisers frankincense frappe frat fratricide frazzle freakier
freakiest freaky freebase freebooter freedman freedmen freehold freeholders freemen freestyle freewill
frenetically frenziedly fresco freshet fretwork fricassee fripperies frizzle frogman frogmen frolicsome
frontiersman frontiersmen frontispiece frowzier frowziest fructifies fructose fruitfully frump fryers fuck
fuddle fugue fullback fulminates fulsome fumblers fumigator functionaries funereal fungicidal funicular
furbelow furbishes furthermost furze fusillade fussbudget fustian fustier fustiest futon futurities futz
gabardine gabbles gaberdine gadabout gadfly gads gaff gainfully gainsaid gainsay gaiters galena galleon
gallium gallstone galvanometer gambol gamecock gamekeeper gamesmanship gamete gamier gamiest gamin gamine
ganglion gannet gantlet gantries garbageman garbanzo garlicky garners garnishee garrote gaslight gasohol
gastritis gastronomical gatepost gatherers gaucho gauzier gauziest gavotte gazers gazetteers gazillion
gazpacho gearbox gearwheel gecko geek gelid gemstone gendarme generalissimo genome gentian gentlefolk
gentlewoman gentlewomen gentrifies geocache geode geodesics geometer geometrical geophysical geophysics
geopolitical geopolitics geothermal germane germanium germicidal gestates gesundheit gewgaw gherkin ghostwrite
ghostwritten ghostwrote giantess gibbet gibbon gigabit gigahertz gigapixel gigglers gigglier giggliest giggly
gigolo gimcrack gimlet gingersnap gingivitis ginkgo ginseng gird girt gladiola gladioli gladiolus glaringly
glassfuls glaucoma glazier glimmerings glissandi glissando gloamings glob glockenspiel glop glottis gluey
gluier gluiest gluten gluttonously glycerol glycogen glyph gneiss goaltender goatherd goatskin gobblers
goddaughter godhood godson goiter goitre goldbrick goldenrod goldfinch gonad gondolier goober goodlier
goodliest google gook goop gooseberries gorse gougers gourmand goutier goutiest gracelessly grackle grad
grafters grail grammarian granaries grandee grange grapnel graybeard greasepaint grebe greengrocer greensward
grenadier griddlecake griffins grippe gristly grog grommet grosbeak groundbreakings grounders grout grovelers
grovellers grownup grubstake grudgingly gruelings grumblers guano guardhouse guardianship guardroom guardsman
guardsmen guava guessers guff guilders gulag gunfight gunk gunslinger gunsmith gunwale gurney gusset
guttersnipe gymnosperm gyps gypsum gyro haberdasher habituates habitue hacienda hackle hafnium haft hagglers
haiku hailstorm hairbreadth hairpin hairsbreadth hairsprings hake halberd halcyon halfback halfpennies
hallucinogen halogen haltingly halyard hammerhead handball handbill handcar handcart handcraft handheld
handicappers handmaid handmaiden handset handsprings handwork hangdog hangman hangmen hangnail hanks hansom
happenstances harbinger hardeners hardtack hardtop harlequin harmonically harpies harridan hashtag hasp
hassock hatcheries hatchway haters hath hatters haulers hauntingly hauteur haversack hawkers haws hawsers
hawthorns haycock hayloft haymow hayseed hazmat headboard headdress headlock headset headwaiter headwaters
headword healthfully hearers hearken heartlessly heartsick heartstrings heatstroke heavenward heavyset heck
hectare hectically hectors hedgerow heedlessly heehaw heft helical helices heliotrope helix hellebore hellhole
hellion helmsman helmsmen helot helpline helpmates hemispherical hempen hemstitch henceforward henna henpeck
hepper heppest heptagon herbage herbicide herculean herders herdsman herdsmen hereabout hereof hereto
heretofore hereupon hermetically hermitage herringbone hesitatingly heterodox hewers hexameter hexes hibachi
hibiscus hiccough hidebound hies highball highborn highboys highchair highfalutin hightail highwayman
highwaymen hillock hindmost hirelings hirsute histamine hitters hoagie hoarfrost hoarier hoariest hoaxers
hobnail hobs hockshop hods hoedown hogan hogshead hogwash hokum holdout hollyhock holograph homburg homebodies
homeboys homegrown homepage homesteaders homestretch homewrecker homily homograph homophobia homophone
honeybee honeydew honeymooners honorarium honorifics hooch hoodie hoodoo hooey hookah hookup hookworm hooky
hoopla hooters hoppers hornpipe horsefly horsehair horsehide horsemanship horsemen horsetail horsewhip
horsewoman horsewomen horsey horsier horsiest hosanna hospitably hostelers hostelries hostler hotelier
hotheadedly hothouse hotkey houseclean housecoat housefly householders housemaid housemother houseplants
housetop hovercraft howdah howitzer howlers howsoever hubbies hubris huckleberries huckster hula humanisers
humanizers humanoids humdinger humeri humerus humidifier humidor hummock hummus humpback humus hundredfold
hundredweight hungover huntress huntsman huntsmen hurlers huskers hussar hussies hustings hybridise hybridize
hydra hydrangea hydrates hydraulically hydrocarbon hydrofoil hydrogenates hydrometer hydrophobia hydroponics
hydrosphere hygrometer hymen hype hyperbola hypercritical hyperlink hypermarket hypersensitivities hyperspace
hypertext hypnoses hypnotically hypo hypoglycemics hypothalami hypothalamus iamb iambics ibex ibis ibuprofen
icebound icecap icily icky iconoclast idealistically ideogram ideograph ides idiomatically idlers idolater
idyll ignobly ignominies ignominiously ignoramus illegalities illumine imaginably imam imbecilities imbroglio
immoderately immodest immolates immovably immure immutably impala impanel impedimenta impenetrably imperiously
imperturbably impetigo impieties impiously implacably implausibilities implausibly implosion impolitenesses
imponderables importune imposingly imposture impracticably imprecision impregnably impresario imprimatur
improvidently impugn impulsion impute inamorata inanities inapt inboard inbound inbox incalculably incise
incivilities incommunicado incomparably incomprehensibly inconceivably incontestably incontrovertibly
incorporeal incorrigibly incubus inculcates inculpates incumbencies incursion indefatigably indefensibly
indelicacies indenture indestructibly indispensably indisputably individualise individualize indivisibly
indomitably indubitably inductee ineffably ineluctably inescapably inestimably inexcusably inexhaustibly
inexpert infallibly infanticide infantryman infantrymen infinitude inflect inflow ingenue ingenuously ingot
ingrates ingratiatingly ingress ingrown inhalants inhalator inhere inheritor inimical inimitably iniquities
injector inkblot inkwell inline inmost inquietude inquirers inquiringly inquisitor insatiably inscrutably
inseam insectivore inseminates insensibly inseparably inset inshore insole instigator insufferably insurgences
intaglio intangibly integrator intellectualise intellectualize interbreed interceptor intercession intercessor
interdict interfaith interferon interlace interlard interleave interleukin interlink intermezzi intermezzo
internalise internalize internationalise internationalize internecine internee interoffice interpolates
interrelationship interrogatories interstice interurban interviewee intone intoxicants intranet intransigents
intriguingly intros introversion intuit inure inveigh inveigle investiture invidiously invincibly
invitationals invitingly invulnerably iodise iodize ionise ionize ionizers ionosphere ipecac iridium irksome
ironclad ironical ironware ironwork irregardless irrelevancies irremediably irresolute irreversibly
irritatingly isinglass islet isobar isometrics isosceles isotope iterator jabberer jabot jackboot jackrabbit
jags jailbreak jalapeno jalousie japan jape jardiniere jasmines jawbreaker jeep jeeringly jeez jejune
jellybean jeremiad jerkin jerkwater jetsam jibs jihad jimmies jinn jinni jinrikisha jitney jitterbug jobbers
jock jocose jocund jodhpurs joggle joiners jokingly jonquil joshes jottings joule jounce journalese journeyman
journeymen joust jowl judgeship judicature juicers jujitsu jujube julep julienne junco junkers junkiest
juridical kaboom kaftan kamikaze kaolin kapok karakul karaoke katydid kazoo kebab kens keratin kestrel ketch
kettledrum keybindings keyboarders keypunch khans kibbutz kibbutzim kibitz kibitzers kibosh kickers kickier
kickiest kickstand kicky kidders kielbasas killdeer killjoys kilocycle kilohertz kiloton kinematics kinglier
kingliest kingship kinsman kinsmen kinswoman kinswomen kismet kissers kitchenware kith kitsch kleptomania
knave kneaders knell knitters knitwear knockwurst knothole knucklehead kohlrabi kook kookaburra kookier
kookiest kooky kopeck krona krone kronor kronur krypton kudzu kumquat labia labials labium laburnum
labyrinthine lachrymal lachrymose lackadaisical lackey laconically lactates lactose lacuna lacunae laddie
ladings ladybird ladyfinger ladyship lagers lagniappe lama lamaseries lambaste lambkin lambskin lamebrain
lamentably lampblack lamppost lamprey lams lancers lancet landfall landholder landline landlubber landmass
landscapers landward lank lanolin lanyard lapidaries lapwings larboard larch larders largess largos lariat
larkspur larval lasagna lasagne lassie lassitude lastingly latecomer lats latte latticework laudably laudanum
laughably laughingly launderers laundress laundryman laundrymen lawbreaker lawfully lawgiver lawlessly
lawrencium layette laypeople layperson laywoman laywomen laze lazybones learners leas leasehold leaseholders
leastwise leatherneck leaven leavings lecher lecithin lees leeward lefties leftwards legalese legatee legates
legato legerdemain legionnaire legitimise legitimize legman legmen legroom legwork leis leitmotif lemma
lemmings lemur leonine leprechaun lessee lessor lethargically letterbox leukocyte levelers levellers leviathan
lexicographer libelers libellers liberator libertine licensee licentiates licentiously licit lief liege lien
lifeblood lifers lifework lignite limeade limier limiest limn limo limpet limpid linage lindens lineal
linebacker lineman linemen linesman linesmen lingerers lingeringly lingerings linkup linnet linseed lintel
lionise lionize lipid lipread liquidator liquidise liquidize lire lissom lissome litchi lite literati
lithograph lithographers lithosphere litigants litmus littorals livelong liveries liverwurst llano loaders
loamier loamiest loaners loanword locavore loci lockjaw lockout lockstep lockup loco locoweed locus lode
lodestar lodestone loganberries loge loggerhead loggers login logoff logon logotype logout lolcat lollygag
longboat longhair longhorn loofah lookup loopier loopiest lordlier lordliest lordship lorgnette lorn lotto
lout louver louvre lovebird lovelorn lowland luau lubber lube lubricator lucre lumbago lumbar lumberman
lumbermen lummox luncheonette lunchroom lupus lustfully lyceum lymphoma lynx macadam macaroon macaw macerates
machismo mackinaw mackintosh macrame macrobiotics macron madders mademoiselle madras madrasa madrasah madrassa
madrigals madwoman madwomen maestro magisterially magma magnetically magneto magnetosphere magnifier maharajah
maharani maharishi mahatma maidenhair maidenheads maidenhood maidservants mailers mainmast mainsail
mainsprings majorette makings maladroit malarkey malcontents malefactor malinger malingerers mallows malteds
malware mambo mammogram mammon manatee mandrake mandrill manege manfully manga manganese manikin manipulator
manna mannerly manque mansard manse mantes mantilla mantis mantissa mantoes manumit marabou maraca marathoners
maraud marauders marchers marchionesses margaritas mariachi marimba marjoram marksmanship marlins marmoset
marmot marquess marquises marten martinet martini marzipan mashers mashup masque masqueraders mastectomies
masterstroke masterwork masthead mastiff mastodon mastoids materialistically materiel matins matricide mattock
matzo matzoh matzot matzoth maunder maven maws maxilla maxillae mayflower mayfly mayo maypole mazurka mead
meadowlark measurably medics meditatively medulla megachurch megacycle megahertz megalith megalopolis
megapixel megs melancholics melange melanin melanoma meld mellifluously melodically melodramatically meme
memorialise memorialize menacingly menage menders mendicants menfolk menhaden menopausal menservants menses
menswear mercerise mercerize merchantman merchantmen merganser merinos meritocracies meritoriously merman
mermen merrymaker mesas mescal mescaline mesdemoiselles mesquites messiah messieurs mestizo metabolise
metabolize metacarpal metacarpi metacarpus metallurgical metastases metastasise metastasize metatarsal
meteoroids methanol methinks methought metier metrical metronome mettlesome mewl miasma mica microaggression
microeconomics microloan micron microscopically middies middlebrow middleweight midge midmost midpoint
midshipman midshipmen midtown midwiferies midyear miff milch milepost milers milf militarise militarize
militiaman militiamen milkmaid milkshake milksop milkweed millage millet millipede millrace millstone
milquetoast mils mimeograph mimosa minaret mindfully minestrone minesweeper mini miniaturise miniaturize
minibike minicam minim minima ministrants minster minuend minuteman minutemen minutia minutiae minx mirthfully
misalliances misanthrope misapply misapprehend misbegotten miscall miscast mischances miscount miscreants
miscue misdeal misdealt misdiagnose misdid misdo misdoings misdone misfire misgovern misguidedly mishandle
mishmash misidentifies misplay misrule missal misstates mistime miters mitre mizzen mizzenmast mkay mobster
mocha mockers mockingly modishly modulator modulus mogul moieties moire moisturise moisturize molders molehill
moleskin moll mollycoddle molybdenum monarchical monetise monetize moneybag moneymaker monger monkeyshine mono
monocle monocotyledon monograph monomania monomaniac monoxide monsieur monsignor monstrances moochers
moonlighters moonscape moonshine moonshot moonstone moonstruck moorland moppet moraine moralise moralize moray
mordants moribund morocco morpheme morphological morrow mortgagee mortgagor mortise mosey mote motherland
motherless motile motivator motocross motorcar motorman motormen moulders mountaintop mountebank mousers
mousetrap movingly mozzarella mucilage muckier muckiest muckrake muckrakers mucky mudguard mudslinger muesli
muezzin mufti muggle mukluk mulberries muleteer mulishly mullah mullet mullion multiplayer multiplexers
multiplicand multiplier multipurpose multiverse multivitamin mumblers mummers murderess murk muscatel
musculature musicale musicianship muskellunge musketeer muskier muskiest muskmelon muskrat musky muslin
mussier mussiest mutineer muumuu myna mynah myopia myrrh myrtles nabob nachos nacre nadirs naiad nanosecond
naphtha naphthalene narc narcissus nark narwhal nasalise nasalize nasturtium nauseatingly nautilus nave
naysayer nebular necromancer needlepoint nefariously neglectfully negligibly nematode nemeses neoclassical
neocon neodymium neonates neoprene nephritis neptunium nerd nervelessly nervier nerviest nestlings netbook
nethermost nettlesome neuritis neurotically neurotransmitter neutralisers neutralizers neutrino nevermore
newel newsboys newsflash newsman newsmen newspaperman newspapermen newspaperwoman newspaperwomen newsreel
newtons nexus niacin nibblers nibs nickelodeon nigga niggard niggaz nightcap nightclothes nighthawk nightshade
nightshirt nightstick nimbi nimbus ninepin ninja nippers nirvana nitpick nitpickers nitre nitroglycerin
nitroglycerine nixes nocturne nodal nodular nodule noels noggin noisemaker noisome nonabsorbents nonagenarian
nonbeliever nonce noncom noncombatants noncommercials nonconductor nondrinker nonesuch nonexempt nonhuman
nonmember nonpareil nonphysical nonpolitical nonprofessionals nonreturnables nonrigid nonsectarian nonskid
nonsupport nontechnical nonunion nonuser nonwhite nonzero noonday noontime nope northeasters nosegay nosh
nostrum notaries notarise notarize notepad notepaper novae novelette novitiates noway nowise nubile nubs
nucleic nuke numberless numbskull numismatics numskull nuncio nunneries nurseryman nurserymen nuthatch nutmeat
nutria oaken oakum oarlock oarsman oarsmen oaten oats obdurately obeisances obfuscates obit objectionably
obsequies obsequiously observably obsidian obstetrical obtrude obverse obviates ocarina occidentals occlude
occlusion oceanographer ocelot ocher ochre octane octet octogenarian oddball odium oedema offal offertories
offhandedly officeholder officialdom offside oftentimes oilcloth oilskin oink oleander oleo oleomargarine
oligarch oligarchies omnivore onionskin online onomatopoeic onshore onyx oops openwork operetta opiates opine
opprobrium oracular orangeade orates oratorical oratorio orbs orcs orderings ordure oregano organdie organelle
origami ormolu ornerier orneriest orotund orthodontia oscillator osier osprey ossifies osteopath otherworldly
otiose ottoman outbalances outbuildings outfitters outflank outfox outgo outplay outrank outre outrider
outrigger outsell outsize outsold outspread outstay outtake outvote outwear outwore outworn overachieve
overachievers overact overage overawe overbalances overbite overbook overcook overdress overeager
overemphasise overemphasize overexpose overexposure overfull overgrowth overindulge overlord overmuch overpaid
overpay overplay overproduce overreach overripe oversell overshare overshoe oversold overspecialise
overspecialize overspend overspread overstay overstock oversupply overtax overthink overthought oviduct ovoids
ovulates ovule owlet oxbow oxfords oxidisers oxidizers oxyacetylene oxygenates oxymora oxymoron pachyderm
pacifically paean paginates pailfuls paintwork pairwise paisleys palatals palaver palazzi palazzo paleface
palimpsest palindrome palings palisade palladium pallet palliates palmetto palmier palmiest palpates
palpitates palsies pampas pamphleteer pandemics panderers panegyrics panelings pannier panoply pantaloons
pantheon pantsuit paperhanger papilla papillae papoose parabola parallax parallelogram paramecia paramecium
paramedical paramour paranormal parapet paraprofessionals paratroops parboil parenthesise parenthesize
parfaits pariah parings parkour parlay parley parliamentarian parolee paroxysm parricide parries partakers
parterre participator particularise particularities particularize particulates partisanship parvenu paschal
pasha passably passel passkey pasteboard pastern pastorates pastrami pasturage patella patellae pathogen
patina patinae patine patois patrician patronymics patsies pauperise pauperize pavings pawl pawnshop pawpaw
paymaster paywall peafowl peahen pearlier pearliest pebbly peccadillo peccaries pecs pectin pectorals
pedagogue pederast pedestrianise pedestrianize pedicure pedometer peed peelings peepers peerage pees peewee
pekoe pellagra pellucid pendents penile peninsular penlight pennon pennyweight pentameter pentathlon peonage
peppercorn pepsin peptics perambulates perambulator percale perfidies perforce perfumeries pericardia
pericardium perigee perihelion peripatetics periphrases peritoneum peritonitis periwig periwinkle perjurers
permafrost permissibly permute persiflage persimmon personage peseta peso pestle petard petiole petitioners
petrel petrochemical petrolatum pettifog pettifoggers pewee peyote phalanges phalanx phantasm phantasmagoria
pharaoh pharmacopoeia pharyngeal pharynges pharynx phenotype pheromone phials philander philanderers
philanthropically philately philharmonics philippics philodendron philological philter philtre phisher
phlebitis phlegmatically phloem phlox phoebes phoneme phonetician phonically phonological photographically
phrasal phyla phylum physiognomies pianissimo pianoforte piazza pica picante picaresque picayune piccalilli
pickerel pickings picnicker pictograph piebald piercingly piffle pigskin pikers pilaf pilaster pilchard
pilferers pillbox pillion pillories pilothouse pimento pimiento pimp pimpernel pinafore pinball pinfeather
pinhead pinhole pinkeye pinochle pintos pinwheel pipers pipit pippin pips piratical pistil pita pitchblende
pitchman pitchmen pith pitiably piton pituitaries pizzeria pizzicati pizzicato placeholder placentals placers
placket plainclothesman plainclothesmen plaint plait plasterboard plasterers plastique platelet platen
platypus plaudit playact playbill playgoer pleaders pleasingly pleasurably plebeian plebiscite plectra
plectrum plenipotentiaries plenitude plexus plinth plodders ploughman ploughmen ploughshare plover plowman
plowmen plowshare plugin plunderers pluperfect pluralise pluralize plushier plushiest plutocrat pneumatically
pock podcast poetess poisoners polecat polestar policyholder poliomyelitis polishers politesse politico
polities polliwog polluters polonaise polonium pols poltroon polyamories polyethylene polyglot polyhedron
polymath polystyrene polysyllables polythene pomade pommel pompadour pone poniard pontificates pooh poorhouse
popgun popinjay poplin popover poppa poppycock porcine porn porno porringer portages portcullis portentously
porterhouse portmanteau portraiture posers poseur posh posit positron posthaste postlude postmistress
postmodern postpaid postpartum potables potash potboiler potentates potentialities potfuls potholder pothook
potpie potsherd potshot pottage poultice powerlessly poxes practicably pragmatically praline prancers prates
pratfall preachier preachiest prearrange preceptor precipitants preclusion predecease prefecture prefigure
preheat prehensile prelates prenup preordain prep prepackage preponderates prepossess prequel prerecord
preservers preset preshrank preshrink preshrunk pressman pressmen preteen preterit preterite prettifies
prevaricates prevaricator priestlier priestliest prig primogeniture prioress priories prithee privateers
privet prizefight prizefighters probates probationers problematical proboscis proclivities procrastinator
proctor procurator procurers prof professorship profligates proforma progenitor progesterone prognosticates
prognosticator prognostics prolifically prolix promisingly prompters pronghorn proofreaders propane
propellants prophetess prophetically prophylactics prophylaxis propitiates propound proprietorship
proprietress prorates prosaically proscenium proselyte prosier prosiest prosodies prostates protean
protectorates protoplasm protozoa protozoan protuberances provender providentially providers pshaw psst
psychical ptarmigan pterodactyl ptomaine publican puffball puffin pugs pulchritude pullback pullers pullet
pulpier pulpiest pulsar pumpers punchier punchiest punctiliously punster pupa pupae pupal purblind purebreds
purifier purl purloin purportedly purposefully pursuers purview pushcart pustule putrefies putsch puzzlers
pwns pyorrhea pyorrhoea pyramidal pyrite pyromania pyromaniac pyrotechnics pyxes quad quadrangular quadrature
quadriceps quadrille quadriplegics quadruplicates quaff quahog quanta quarterdeck quartermaster quarto quasar
quasi quatrain querulously quesadilla questionably questioners questioningly quibblers quicklime quicksilver
quid quietude quietus quilters quince quintuple quire quislings quoit quondam quoth quotidian rabbinical
racecourse racehorse raceme racers raceway raconteur racquetball radiogram radioisotope radiotelephone raffia
raga raggedier raggediest raggedly raglan ragout ragweed railleries rainmaker rajah rakishly ramifies rampart
randier randiest randomise randomize rangier rangiest rapaciously rapier rapine rappers rapscallion rarefies
rashers ratchet rathskeller rattan rattier rattiest rattletrap rattlings rattrap ravioli ravishingly rawhide
razz reactivates readmit readout reaffirm reagents realign reamers reanimates reapply reappoint reappraisal
reappraise rearm rearmost rearward reassembles reassert reassess reassign reawaken rebroadcast rebus
recapitulates recast receptor recessionals recheck recherche reclassifies recliners recombine recommences
recondite reconnoiter reconnoitre reconquer reconvene recopies recreants recriminates rectifier rectilinear
rectitude rectories redbreast redcap redcoat redecorates rededicates redeemers redeploys redistributor
redistrict redoubt redound redrawn redrew reedier reediest reefers reemerge reemphasise reemphasize reenter
reestablishes reevaluates reeve reexamine refashion refectories refile refiners refit refocus reforest
reformatories reformulates refract refractories refreshers refrigerants refs refurnishes regencies regicide
registrants regularise regularize regulator reheat rehire reimpose reinitialise reinitialize reinsert
reinstall reinterpret reinvest relabel relaxants relearn remand rematch remonstrances remonstrates
remorsefully remorselessly remortgage remount renascences renegotiates rennet renovator renumber reoccupies
reoccur reorder reorg repackage repaint repairman repairmen repartee repast repeatably repeaters repertories
reportage repossession reprehend reprehensibly reproachfully reprobates reprocess reproof reps republishes
reputably requite rescission resell resend resentfully reservedly resettle resignedly resisters resold
resonator resourcefully respell respire respondents restaurateur restfully restock restorers restroom
restudies resupply resuscitator retardants retell retold retool retouch retrain retrench retrofit retrogress
retrogression retrorocket returnee retweet reunifies reupholster reveille reverend revilers revivifies
revoltingly rewire reword rhapsodise rhapsodize rheas rheostat rhetorician rheum rheumatics rhizome rhodium
rhomboids rhombus rhythmical riboflavin rickets ricks ricotta ridgepole riff riffle riffraff rifleman riflemen
rill rime ringers ringmaster ringtone rippers ripsaw riven riveters rivulet roadbeds roadshow roadster
roadwork roamers roan roasters robocall rococo roebuck roentgen roil roister roisterers rollback rompers rood
roofers rookeries roomers rosebud rosebush rosette rosewood rosin rotogravure roubles roue roughneck roundelay
roundhouse roundworm roustabout routinise routinize rove rovers rowel rowers rubberise rubberize rube rubicund
rubles ruefully ruggedly rugrat rumba rumblings ruminants rumpus runabout runnel runoff rupee rusk russet
rustically rutabaga sables saccharine sachem sachet sackcloth sackfuls sacristan sacristies saddlebag
safflower sago saguaro sahib sailcloth sailfishes sainthood saith salaam salaciously salamander salesgirl
salesmanship saline sallies saltcellar saltine saltpeter saltpetre saltshaker salvers salvo samba samovar
sampan samplers samplings samurai sanctum sandalwood sandbank sandbar sandblasters sandbox sanders sandhog
sandlot sandpiper sanguine sappier sappiest saprophyte sapsucker sarcoma sarcophagi sarcophagus sardonically
sarong sarsaparilla sartorially sashay sass sassafras satanically satay sateen satiates satinwood satrap
saturnine satyr savannas savants sawhorse sawmill sawyer scabbard scabbier scabbiest scabies scad scalawag
scalene scallion scam scammers scamp scampi scandalmonger scansion scapula scapulae scarab scarifies scat
scatological scenically schedulers schema schematically schematics scherzo schismatics schizoids schlemiel
schnapps schnauzer scholastically schoolbook schooldays schoolhouse schoolmarm schoolmaster schoolmates
schoolmistress schoolroom schoolwork schoolyard schuss schwa sciatica scimitar scintilla scion scofflaw sconce
scone scorchers scorers scoutmaster scow scramblers scrapers screechier screechiest screenings screenshot
screenwriter scribblers scrimmage scrimshaw scrip scrod scrofula scrota scrotum scroungers scrubbers scrubbier
scrubbiest scrunch scrunchies scuba scud scull sculleries scullion sculpt scumbag scummier scummiest scupper
scurf scurvier scurviest scuttlebutt scuzzier scuzziest seabeds seabird seaboard seacoast seafarer sealants
sealers sealskin seamanship seamier seamiest seances seaplane searchers searchingly seascape seaward seaway
secretariat secs sectarian sectionals secularise secularize sedge seducers seeings seekers seemlier seemliest
seersucker segue seismically seismograph selectman selectmen selenium selfie selflessly selfsame selloff
seltzer selvage semaphore semi semiautomatics semicircular semimonthly seminarian semiotics semiprofessionals
semitone semitrailer semitropical semiweekly senders senna senselessly sensitise sensitize sentimentalise
sentimentalize sentinel sepal sepia septa septet septuagenarian septum sequencers sequester sequitur seraglio
serape seraph sere serest serf serfdom serialise serialize sermonise sermonize serpentine servo sesame settee
sewerage sexagenarian sexpot sextants sextet sexton shadowbox shads shag shahs shakers shale shallot shalt
shaman shanghais shank shantung shapelessly shard sharecropper sharia shariah sharkskin sharpers sharpshooter
shatterproof shavings shearers sheathings shebang sheepdog sheepfold sheepskin sheikdom shekel shellac
shepherdess shibboleth shiitake shill shillelagh shillings shim shimmies shinbone shindig shiners shipboard
shipbuilder shipmates shippers shipwright shirkers shirr shirrings shirttail shit shockers shockingly
shockproof shoehorn shoemaker shoeshine shogun shooters shootout shopaholics shoptalk shopworn shortbread
shortcake shorthorn shortstop shovelfuls showboat showgirl showoff showplace shredders shrift shrike shrilly
shriven shrubbier shrubbiest shtick shuffleboard shufflers shutout shutterbug shuttlecock sibilants sibyls
sickbeds sickeningly sidearm sidebar sideboard sidecar sidelight sidereal sidesaddle sidestroke sideswipe
sidewall sierras sifters signalise signalize signboard signers signet silage silica silicates silicone
silkworm silverfishes simian simpatico simpleton sims simulcast sinecure sinfully singleton sinkers sinkhole
sinusitis sinusoidal sirocco sisal sises sitar skedaddle skeet skiff skitters skivvies skycap skyjack
skyjackers skylark skyward skywriter slammers slanderers slangier slangiest slantwise slattern slaughterers
slavers slaw slayers sleaze sledge sleepwalkers sleepwear slenderise slenderize slicers slickers sliders
slideshow slinkier slinkiest slinky slipcover slipknot slippage sloe sloop slouchier slouchiest sloughs sloven
slue sluggard sluggers slumdog slumlord smackers smarmier smarmiest smarten smartphone smartwatch smelters
smilingly smirch smithies smokehouse smoothie smudgier smudgiest snaffle snakebite snakier snakiest snaky
snapdragon snappers snarkier snarkiest snarky sneeringly snifter snippier snippiest snit snivel snoopers
snoopier snoopiest snoot snorers snorkelers snowblower snowdrop snowshoe snowsuit snuffbox snuffers snuffle
soapbox soapstone soapsuds soberly sobriquet sociably sodomite softeners softwood soiree solaria solarium
solemnise solemnize solenoids solicitude soliloquise soliloquize sols solstice solvers sombrero sonar songbird
songster sonnies sooth soothsayer soppier soppiest sorehead sorghum sorrel sorters sortie sots sough soulfully
soulmates soundings soundlessly soupcon soupier soupiest sourpuss souse southernmost southwesters soviet
sowers spaceflight spaceman spacemen spacesuit spacewalk spadefuls spadework spake spam spammers spandex
spareribs spartan spasmodically speakeasies spec specie spectroscope speeders speedster speedup spellbinders
spellcheck spellcheckers spellers spelunker spenders spermatozoa spermatozoon spermicide spheroidal spheroids
sphincter spikier spikiest spiky spillage spillway spindle spinet spinier spiniest spinnaker spinners
spinsterhood spiraea spirea spitball spitefully spitfire spittoon splashdown splicers spline splodge splotch
splotchier splotchiest splutter spoilage spoilers spongers spoonbill spoor sportscasters sportsmanlike
sportswoman sportswomen spotlessly spotters sprat sprayers spreaders sprightlier sprightliest sprightly sprite
spritz sprocket spume spumoni sputum spyglass spyware squab squashier squashiest squaw squealers squeegee
squeezers squiggle squiggly squirmier squirmiest squishes squishier squishiest sriracha stabilisers
stabilizers staccato stagehand stairwell stalactite stalagmite stamen stammerers stanchion staph staphylococci
staphylococcus stargazer starlet starlings starlit startup statehood statehouse stateroom stateside statically
stationers statuesque statuette stead steakhouse steamers steamship steed steelier steeliest steely
steeplechase steeplejack steerage steins stentorian stents stepdad stepmom stepparents steppe steppingstone
stereoscope sterilisers sterilizers sternum stevedore stewardship stickleback stickpin stickup sties
stiffeners stile stiletto stingray stipple stirrers stirrings stoat stockroom stokers stoners stoneware
stonework stooge stopcock storefront storybook stovepipe strafe stragglier straggliest straggly straightaway
straightedge straiten stranglers strangulates streetwalker streetwise strep streptococcal streptococci
streptococcus streptomycin stretchier stretchiest stricture strikeout stringers striplings strobe strongbox
strontium strop strophe strudel strumpet strychnine stubbly stucco stultifies stumblers stumpier stumpiest
stunningly sturgeon stutterers styli stylise stylistically stylize styptics subclass subcompact subcontinents
subcontract subcontractor subhead subheadings subhuman subjoin sublease sublimates submerse submersibles
suborn subplot subprime subsoil subspace substrata substratum substructure subsume subteen subtotals
subtrahend subtropical suburbanite subversion succotash suchlike sucklings sucrose sudsier sudsiest suet
suffragan suffragette suffuse suffusion sugarcane sugarcoat sukiyaki sulfates sulfide sully sulphates sulphide
sultana sultanates sumac summerhouse summoners sumo sump sunbathers sunbeam sunbonnet sunder sunfishes sunlamp
sunroof sunspot sunstroke superabundances superannuates supercharge superchargers superconductor superego
superintend superman supermen supermodel supernova supernovae supernumeraries supersize supertanker supervene
supine suppliants supplicants supplicates suppositories suppurates surcease sureties surfeit surplice surreys
surtax sushi suture svelte sveltest swaddle swag swain swallowtail swamis swankier swankiest swanky sward
swash swashbuckler swastika swath swatters swearers swearword sweetbread sweetbrier sweetmeat swellhead
swingers swirly switchback switchblade swordplay swordsman swordsmen sybarite syllabifies sylph symbioses
symposium sync syncopates syntactical syphilitics systematise systematize systemics tableau tableaux tableland
tableware tabular tabulator tachometer tacklers tactician tactile taffeta tailcoat tailwind takeaways tallyho
tamale tamarind tamers tamp tams tanager tangelo tangibly tankfuls tanneries tanners tannin tapioca tapir
taproom taproot tare taro tarp tarpon tarragon taser taskmaster tastelessly tats tattlers taupe tautological
taxonomies teabag teal tealight tearfully tearier teariest tearjerker tearoom teasel teasers teatime techno
technocrat techs tectonics teenier teeniest telecast telecasters teleconferences telegraphers telemeter
telemetries telepathically telephoto teletypewriter telex tellingly temblor temp tempera temporise temporize
tempters temptingly temptress tempura tendentiously tenderfoot tenderisers tenderizers tenderloin tendinitis
tenfold tenon tenpin tensile tensor terabit terabyte tercentenaries termagants terminological tern terrapin
terrarium terrifically terrifyingly testates testosterone tetrahedron thalami thalamus thallium thanklessly
thanksgivings thematically thenceforth thenceforward theocracies therapeutically therefrom thereto therewith
thermoplastics thermos thespian thiamine thickeners thickenings thickset thighbone thimblefuls thine thinners
thistledown thither thorax thorium thraldom thrall thralldom thrashers threefold threescore threesome
threnodies throe thromboses throughway throwers thru thrum thrush thruway thumbscrew thunderclap thundercloud
thunderhead thundershower thwack thymus thyself tibia tibiae tickers tics tiddlywinks tidewater tidings
tigress tillage tillers timberland timberline timbre timeline timepiece timestamp timeworn timorously timpani
tincture tine tinsmith tippers tipple tipplers tipster tiptop tirelessly titan titanium tithe titmice titmouse
tittle titular toadies toastmaster tocsin toddies tofu togs toilers toilette toilsome tokes toms tonalities
tonier toniest tonsillectomies tonsure toolbox toothier toothiest toothsome topcoat topknot topmast topmost
topographical topological topsail topside topsoil toque torchlight toreador torpid torpor tors torsion tort
torte tortoiseshell torus tossup touche touchingly tourmaline tourney towelings towhead townsfolk townsman
townsmen towpath traceries trachea tracheae tracheotomies tracings trackers tradesman tradesmen traduce
trafficker tragedian tragicomedies traipse tram trammel transceiver transducer transept transferals
transfigure transfinite transfix transfuse transgressor transliterates transmigrates transmute transnationals
transom transponder transporters transship trapezoidal travail travelogue treadle trefoil tremolo tremulously
tress triad triage triathlon tribesman tribesmen tribune trice triceratops tricolor tricolour triennials
trifecta triflers trifocals trig triglyceride trilaterals trillionth trimaran trimmers tripartite triptych
trisect triumphal triumvirates trivet trochee troglodyte troika trollop troopship trope troposphere troth
trotters troupers trousseau trousseaux troys truckle truncheon truss trusteeship trustfully truthers tryst
tsunami tubercle tubercular tubers tuckers tulle tumbledown tumbleweed tumbrel tumbril tumid tunefully
tunelessly tungsten tunnies tuns turbid turbojet turboprop turbot turd turducken turmerics turnabout turners
turnkey turnoff turpitude turtledove tush tussock tutelage tutus twaddle twain tweedier tweediest tweeds
tweeters twerk twiggier twiggiest twill twinklings twirlers twit twofer twofold twosome tyke tympanum
typesetters typo typographer tyrannosaur tyrannosaurus tyro ukulele ulcerates ulna ulnae ultramarine
ultrasonically ululates umbel umber umbilical umbilici umbilicus umbrage umiak umlaut umps unafraid
unalterably unashamedly unbar unbeknown unbeknownst unbelief unbend unbidden unbind unbolt unbosom unbound
unbuckle unceremoniously uncharitably uncivil unclasp uncleanlier uncleanliest unclothe uncoil unconcern
unconscionably uncork uncouple uncritical unctuously underachieve underachievers underact underarm underbelly
underbid undercarriage undercharge underclothes undercoat underdone underexpose underfeed underhand underlings
undermost underpin underpinnings underplay undersea undersecretaries undersell undershoot undershorts
undershot undersign underskirt undersold understandingly undervalue underwriters undies undulates uneaten
unfavorably unfavourably unfetter unflinchingly unforgettably unfriend unfrock ungentlemanly unguents
ungulates unhand unhealthful unhesitatingly unhinge unhitch unhorse unhurt uninstall uninstallers
unintelligibly unknowings unlace unlatch unlearn unlearnt unlikelihood unloose unmade unmake unmanlier
unmanliest unmannerly unmentionables unmerciful unmindful unpin unquestioningly unquote unrealistically unripe
unripest unsaddle unscrambles unseal unseasonably unselfishly unshaven unsheathe unskillful unsnap unsnarl
unsold unspeakably unstop unstrung unsubscribe unsubtle unsuitably untaught untruth unutterably unwarier
unwariest unwholesome unworldly unworthier unworthiest upbraid updraft updraught uplands upmarket uppercut
upraise uproariously urbanise urbanize urea urethra urethrae urinals urinalyses username usherette usurer
usurpers uterine uttermost uvula uvular valances vale valedictories valences vamoose vamp vanadium vantage
vape vapid vaporisers vaporizers variably varicose variegates varlet varmint vascular vassal vassalage
vaudeville vaulters vaunt veep vegetates veld vellum velveteen venally venereal ventricular venturesome
verbalise verbalize verbena verdigris verdure verisimilitude veritably verities vermicelli vermilion vermouth
versifies vertex vesicle vesper vestries vetch viand vibe vibraphone vibrato vibrator viburnum vicarage
viceroys vichyssoise vicissitude victuals vicuna videodisc viewfinder vignette villein vinaigrette vindicator
vintner viol violator violoncello virago vireo virginals virgule viscera viscid viscount viscountess viscus
vitalise vitalize vitiates viticulture vitriol vituperates vivace vivas vivifies vixen vizier vocalise
vocalize vociferates voicemail voile vole voltaic voltmeter volubly voluptuaries votaries vouchsafe vulcanise
vulcanize vulgarise vulgarize vulnerably vulva vulvae vuvuzela wack wacko waders wadi waggle wagoners wainscot
wainscotings waistcoat wales walkway wallabies wallboard walleye wallflower wallopings wampum wanderlust
wangle wapiti warblers warders wardroom warhorse warmers warthog wartier wartiest washboard washbowl
washerwoman washerwomen washstand washtub wassail wastepaper wasters wastewater wastrel watchband watchers
watchfully watchtower waterboard waterboardings watercourse watercraft watercress waterfowl waterline
waterside waterspout wattage wattle wavelet waxen waxwings waxwork wayfarer wayfarings weakfishes weal wearers
weathercock weatherise weatherize weatherman weathermen weatherproof webcam webcast webinar webisode webmaster
webmistress weeders weepers weepier weepies weepiest weepings weevil weft weir welkin wellsprings welterweight
wench wend wens westernmost wetland whalebone wham whammies whatnot wheal wheaten wheelbase wheelwright
wheezier wheeziest whelk whelp whereat wherefore whereof whereon wheresoever whetstone whey whimsies whinier
whiniest whipcord whippersnapper whippet whippoorwill whirligig whistlers whit whitecap whitefishes whiteners
whitewall whither whitings whittlers whomever whomsoever whoopee whorehouse whorl whosoever wickerwork
widescreen widowhood wigeon wigglers wigglier wiggliest wiggly wight wigwag wiki wildebeest wildflower
wildfowl wile willies wimp wimple windbag windbreak windburn windjammer windlass windsock windstorm windup
windward wineries wingnut wingspread winnow wino wintergreen winterise winterize wirelesses wiseacre wishers
wishfully wisteria withal witlessly woefuller woefullest woefully wolfhound wolfram wolverine womanise
womanisers womanize womanizers womanlier womanliest womanlike womenfolk woodbine woodcarvings woodcock
woodcraft woodcut woodcutters woodman woodmen woodpile woodsheds woodsier woodsiest woodworm wooers woofers
wordplay workaday workday workflow workhorse workhouse workingman workingmen workweek wormier wormiest
wormwood worrier worrywart wrack wraith wraparound wrathfully wreckers wretchedly wrigglers wriggly wrinklier
wrinkliest wrinkly wristband wrongheadedly wroth wuss xenon xylem yachtsman yachtsmen yahoo yammers yardage
yardarm yawl yaws yeah yeas yeastier yeastiest yeoman yeomen yeps yeshiva yest yesteryear yieldings yips
yodelers yodellers yogi yore youthfully yttrium yucca yuks yule yuletide yups zapper zaps zealot zebu zeds
zephyr zeppelin zestfully zilch zinger zings zinnia zippier zippiest zircon zirconium zither zits zodiacal
zwieback zygote
`);
