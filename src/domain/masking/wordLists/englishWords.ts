import { SortedWordList } from '../text/SortedWordList';

/** From SCOWL, without regular inflections. See NOTICE.md. */
export const ENGLISH_WORDS = new SortedWordList(`
aardvark aback abacus abandon abash abate abbey abbot abbreviate abbreviation abdicate abdication abdomen
abdominal abduct abduction aberration abet abhor abhorrence abhorrent abide ability abject ablaze able ablest
ably abnormal abnormality aboard abode abolish abolition abolitionist abominable abomination aboriginal
aborigine abort abortion abortive abound about above aboveboard abrasive abreast abridge abridgements
abridgment abroad abrupt abscess abscond absence absent absentee absenteeism absolute absolutest absolve
absorb absorbent absorption abstain abstention abstinence abstinent abstract abstraction abstruse absurd
absurdity abundance abundant abuse abusers abusive abysmal abyss academic academically academy accede
accelerate acceleration accelerator accent accentuate accept acceptability acceptably acceptance access
accessibility accessible accessory accident accidental acclaim acclimate acclimation acclimatise acclimatize
accolade accommodate accommodation accompaniment accompanist accompany accomplice accomplish accomplishments
accord accordance accordingly accordion accost account accountability accountancy accountant accredit
accreditation accrue accumulate accumulation accuracy accurate accusation accuse accusers accusingly accustom
ace aced acerbic ache achier achiest achievable achieve achievements achievers acid acidic acidity acing
acknowledge acknowledgements acknowledgment acne acorn acoustic acquaint acquaintance acquiesce acquiescence
acquire acquisition acquit acquittal acre acreage acrid acrimonious acrimony acrobat acrobatic acronym across
acrylic act action activate activation active activism activist activity actor actress actual actualisation
actuality actualization actuary acumen acupuncture acute acutest ad adage adamant adapt adaptation adapters
adaptive adaptor add addendum addict addiction addictive addition additional additive address addressee adept
adequacy adequate adhere adherence adherent adhesion adhesive adjacent adjectival adjective adjoin adjourn
adjournments adjudicate adjudicator adjunct adjust adjustments administer administration administrative
administrator admirable admirably admiral admiration admire admirers admiringly admissible admission admit
admittance admittedly admonish admonition ado adobe adolescence adolescent adopt adoption adoptive adorable
adoration adore adorn adornments adrenaline adrift adroit ads adulation adult adulterate adulteration adultery
adulthood advance advancements advantage advantageous advent adventure adventurers adventurous adverb
adverbial adversary adverse adversest adversity advert advertise advertisements advertisers advice advisable
advise advisers advisory advocacy advocate aeon aerial aerobic aerodynamic aeroplane aerosol aerospace
aesthetic aesthetically afar affable affably affair affect affectation affection affectionate affidavit
affiliate affiliation affinity affirm affirmation affirmative affix afflict affliction affluence affluent
afford affront afield aflame afloat afoot aforementioned aforesaid afraid afresh after aftereffect afterlife
afterlives aftermath afternoon aftershave aftershock afterthought afterward again against age aged ageings
agency agenda agent aggravate aggravation aggregate aggression aggressive aggressor aggrieve aghast agile
agility aging agitate agitation agitator aglow agnostic agnosticism ago agonise agonisingly agonize
agonizingly agony agree agreeably agreements agricultural agriculture aground ah ahead ahoy aid aide ail
ailments aim aimlessly air airborne aircraft airfare airfield airier airiest airings airline airliners airmail
airplane airport airspace airstrip airtight airwaves airy aisle ajar akin alarm alarmingly alarmist alas
albeit albino album alcohol alcoholic alcoholism alcove alderman aldermen alderwoman alderwomen ale alert
alfalfa alga algae algebra algebraic algorithm alias alibi alien alienate alienation alight align alignments
alike alimony alive alkali alkaline all allay allegation allege allegedly allegiance allegorical allegory
allergic allergy alleviate alleviation alley alliance alligator allocate allocation allot allotments allow
allowance alloy allude allure allusion ally almanac almighty almond almost alms aloft alohas alone along
alongside aloof aloud alpha alphabet alphabetic alphabetical alphanumeric alpine already alright also altar
alter alteration altercation alternate alternation alternative alternator although altitude alto altogether
altruism altruistic aluminium aluminum alumna alumnae alumni alumnus always am amalgamate amalgamation amass
amateur amateurish amaze amazingly ambassador ambassadorial amber ambiance ambidextrous ambience ambient
ambiguity ambiguous ambition ambitious ambivalence ambivalent amble ambulance ambush ameliorate amelioration
amen amend amendments amenity amethyst amiable amiably amicable amicably amid amidst amiss ammonia ammunition
amnesia amnesiac amnesty amoeba amoebae amok among amongst amoral amorous amorphous amount amp ampere
ampersand amphetamine amphibian amphibious amphitheater amphitheatre ample amplest amplification amplifier
amplify amplitude amputate amputation amputee amulet amuse amusements amusingly an anachronism anachronistic
anaemia anaemic anaesthesia anaesthesiologist anaesthetic anaesthetise anaesthetist anagram anal analgesic
analog analogous analogue analogy analyse analysis analyst analytic analytical analyze anarchic anarchism
anarchist anarchy anathema anatomical anatomy ancestor ancestral ancestry anchor anchorage anchorman anchormen
anchorwoman anchorwomen anchovy ancient and android anecdotal anecdote anemia anemic anesthesia
anesthesiologist anesthetic anesthetist anesthetize anew angel angelic angelically anger angle anglers angrier
angriest angry angst anguish angular animal animate animation animosity ankle annals annex annexation
annihilate annihilation anniversary annotate annotation announce announcements announcers annoy annoyance
annoyingly annual annuity annul annulments anoint anomalous anomaly anon anonymity anonymous anorak anorexia
anorexic another answer ant antacid antagonise antagonism antagonist antagonistic antagonistically antagonize
anteater antebellum anteing antelope antenna antennae anthem anthill anthology anthrax anthropological
anthropologist anthropology antibiotic antibody antic anticipate anticipation anticlimactic anticlimax
antidote antifreeze antihistamine antipathy antiperspirant antiquate antique antiquity antiseptic antisocial
antitheses antithesis antitrust antler antonym anus anvil anxiety anxious any anybody anyhow anymore anyone
anyplace anything anytime anyway anywhere aorta apart apartheid apartments apathetic apathy ape aped aperitif
aperture apex aphorism aphrodisiac apiece aping aplomb apocalypse apocalyptic apocryphal apolitical apologetic
apologetically apologise apologize apology apoplectic apoplexy apostle apostolic apostrophe appal appall
appallingly apparatus apparel apparent apparition appeal appear appearance appease appeasements append
appendage appendices appendicitis appendix appetiser appetising appetite appetizer appetizing applaud applause
apple applesauce appliance applicability applicable applicant application applicator apply appoint appointee
appointments apportion apposite appraisal appraise appreciable appreciate appreciation appreciative apprehend
apprehension apprehensive apprentice apprenticeship apprise approach approbation appropriate appropriation
approval approve approvingly approximate approximation apricot apron apt aptitude aquamarine aquarium aquatic
aqueduct arable arbiter arbitrary arbitrate arbitration arbitrator arbor arbour arc arcade arcane arch
archaeological archaeologist archaeology archaic archbishop archers archery archetypal archipelago architect
architectural architecture archive archway arctic ardent ardor ardour arduous are area arena arenas arguable
arguably argue argument argumentative aria arias arid arise arisen aristocracy aristocrat aristocratic
arithmetic ark arm armadillo armament armband armchair armfuls armhole armistice armor armory armour armoury
armpit army aroma aromatic arose around arousal arouse arraign arraignments arrange arrangements array arrears
arrest arrival arrive arrogance arrogant arrow arse arsehole arsenal arsenic arson arsonist art artefact
arterial artery arthritic arthritis artichoke article articulate articulation artifact artifice artificial
artillery artisan artist artistic artistically artistry artsier artsiest artsy artwork as asbestos ascend
ascendancy ascension ascent ascertain ascetic ascribe asexual ash ashamed ashcan ashen ashore ashtray aside
ask askance askew asleep asparagus aspect aspen aspersion asphalt asphyxiate asphyxiation aspirant aspiration
aspire aspirin ass assail assailant assassin assassinate assassination assault assemble assemblers assembly
assemblyman assemblymen assemblywoman assemblywomen assent assert assertion assertive assess assessments
assessor asset asshole assign assignments assimilate assimilation assist assistance assistant associate
association associative assort assortments assume assumption assurance assure assuredly assureds asterisk
asteroid asthma asthmatic astonish astonishingly astound astray astride astringent astrologer astrological
astrology astronaut astronomer astronomical astronomy astute astutest asylum asymmetry asynchronous at ate
atheism atheist atheistic athlete athletic atlas atmosphere atmospheric atom atomic atone atrocious atrocity
attach attache attachments attack attackers attain attainments attempt attend attendance attendant attention
attentive attested attesting attests attic attire attitude attorney attract attraction attractive attributable
attribute attribution attune auburn auction auctioneer audacious audacity audible audibly audience audio
audiovisual audit audition auditor auditorium auditory augment august aunt aura aural auspice auspicious
austere austerest austerity authentic authentically authenticate authenticity author authorisation authorise
authoritarian authoritative authority authorization authorize authorship autistic auto autobiographical
autobiography autocracy autocrat autocratic autograph automate automatic automatically automation automobile
automotive autonomous autonomy autopsy autoworker autumn autumnal auxiliary avail availability avalanche
avarice avaricious avenge avenue average averse aversion avert aviation aviator avid avocado avoid avoidance
avow avowal await awake awaken awakenings award aware awash away awe awed awesome awful awhile awing awkward
awning awoke awoken awry ax axe axed axing axiom axiomatic axis axle aye azalea azure baaed baaing babble babe
babier babiest baboon baby babyish babysat babysit babysitters bachelor back backbone backbreaking backdrop
backers backfire backgammon background backhand backings backlash backlog backpack backpackers backside
backslash backspace backstage backstroke backtrack backup backward backwoods backyard bacon bacteria bacterial
bacterium bad bade badge badgered badgering badgers badlands badminton badmouth baffle bag bagel baggage
baggier baggiest baggy bagpipe bail bailiff bait bake bakers bakery balance balcony bald bale balk ball ballad
ballast ballerina ballet ballistic balloon ballot ballpark ballroom balm balmier balmiest balmy baloney bamboo
bamboozle ban banal banality banana band bandage bandanna bandier bandiest bandit bandstand bandwagon
bandwidth bandy bang bangle bani banish banister banjo bank bankers banknote bankrupt bankruptcy banners
banning banquet banter baptise baptism baptismal baptize bar barb barbarian barbaric barbarism barbarous
barbecue barbell barbered barbering barbers barbiturate bard bare bareback barefoot barfed barfing barfs
bargain barge baritone bark barking barley barman barn barnacle barnyard barometer barometric baron baroque
barrack barrage barrel barren barrette barricade barrier barrings barrio barrister barroom bartender barter
base baseball baseline basements basest bash basic basically basil basin basis bask basket basketball bass
bassist bassoon bastard baste bat batch bath bathe bathrobe bathroom bathtub baton batsman battalion battered
battering batters battery battle battlefield battleground battleship baud baulk bawdier bawdiest bawdy bawl
bay bayonet bayou bazaar be beach beacon bead beadier beadiest beady beagle beak beakers beam bean bear beard
bearers bearings beast beat beaten beaters beatings beautician beautiful beautify beauty beaver bebop became
because beckon become bed bedbug bedclothes bedlam bedpan bedraggle bedridden bedrock bedroom bedside
bedspread bedtime bee beech beef beefier beefiest beefy beehive beeline been beeped beeper beeping beeps beer
beeswax beet beetle beeves befall befallen befell befit before beforehand befriend beg began beggar begin
beginners beginnings begrudge beguile begun behalf behalves behave behavior behavioral behaviour behavioural
behead beheld behind behold beholders beige being belabor belabour belated belch belfry belie belief
believable believe believers belittle bell bellboy bellhop belligerence belligerent bellow belly bellybutton
belong belongings beloved below belt beltway belying bemoan bemuse bench benchmark bend beneath benediction
benefactor beneficial beneficiary benefit benevolence benevolent benighted benign bent bequeath bequest berate
bereave bereavements bereft beret berry berserk berth beseech beset beside besiege besought best bestial
bestiality bestow bestseller bet beta betcha betray betrayal betrothal bettered bettering betterment betters
bettor between bevel beverage beware bewilder bewitch beyond bias bib bible biblical bibliographic
bibliography bicentennial bicep bicker bicycle bid bidden bidders bide biennial bifocals big bigamist bigamous
bigamy biggie bigmouth bigot bigotry bigwig bike bikers bikini bilateral bile bilingual bill billboard
billfold billiards billion billionaire billionth billow bimbo bimonthly bin binary bind binders bindings binge
bingo binocular binomial bins biochemical biochemistry biodegradable biographer biographical biography
biological biologist biology biopsy bipartisan biped biplane birch bird birdbrained birdcage birdseed birth
birthday birthmark birthplace birthrate biscuit bisect bisection bisexual bishop bison bit bitch bitchier
bitchiest bitchy bite bitmap bitten bitterer bitterest bitterly bitterness bittersweet biweekly bizarre blab
blabbermouth black blackberry blackbird blackboard blacken blackhead blackjack blacklist blackmail
blackmailers blackout blacksmith blacktop bladder blade blame blanch blancmange bland blank blanket blare
blase blaspheme blasphemous blasphemy blast blastoff blatant blaze blazers bleach bleachers bleak blearier
bleariest bleary bleat bled bleed blemish blend blenders bless blessing blew blight blimp blind blindfold
blindingly blink blinkered blinkering blinkers blip bliss blissfully blister blithe blithest blitz blizzard
bloat blob bloc block blockade blockage blockbuster blockhead blog bloggers blond blonde blood bloodbath
bloodhound bloodier bloodiest bloodshed bloodshot bloodstain bloodstream bloodthirstier bloodthirstiest
bloodthirsty bloody bloom blooper blossom blot blotch blotchier blotchiest blotchy blotters blouse blow blown
blowout blowtorch blowup blubber bludgeon blue bluebell blueberry bluebird bluegrass blueprint bluest bluff
bluish blunder blunt blur blurb blurrier blurriest blurry blurt blush blushers bluster boa boar board boarders
boardinghouse boardroom boardwalk boast boastfully boat bobbed bobbin bobbing bobcat bobs bobsled bode bodice
body bodybuilding bodyguard bodywork bog bogeyman bogeymen boggle bogus bohemian boil boilers boilings
boisterous bold bologna bolster bolt bomb bombard bombardments bombers bombings bombshell bonanza bond bondage
bone bonfire bongos bonier boniest bonkers bonnet bonus bony boo boobed boobing boobs booby boogie book
bookcase bookend bookie bookings bookkeeper bookkeeping booklet bookmaker bookmark bookshelf bookshop
bookstore bookworm boom boomerang boon boondocks boor boorish boost boosters boot bootee booth bootleg
bootleggers bootstrap booty booze boozers bop border borderline bore boredom boringly born borne borough
borrow borrowers bosom boss bossier bossiest bossiness bossy botanical botanist botany botch both bothered
bothering bothers bothersome bottle bottleneck bottom bough bought boulder boulevard bounce bouncers bouncier
bounciest bouncy bound boundary bountiful bounty bouquet bourbon bourgeois bourgeoisie bout boutique bovine
bow bowel bowl bowlegged box boxcar boxers boy boycott boyfriend boyhood boyish bozos bra brace bracelet
bracket brackish brag braggart braid brain brainchild brainchildren brainier brainiest brainstorm brainwash
brainy braise brake bran branch brand brandish brandy brash brass brassier brassiere brassiest brassy brat
bravado brave bravery bravest bravo brawl brawn brawnier brawniest brawny bray brazen brazier breach bread
breadbasket breadth breadwinner break breakables breakdown breakfast breakneck breakpoints breakthrough
breakup breakwater breast breaststroke breath breathe breathers breathlessly breathtaking bred breed breeders
breeze breezier breeziest breezy brethren brevity brew brewers brewery bribe bribery brick bricklayer
bricklaying bridal bride bridegroom bridesmaid bridge bridle brief briefcase briefings brigade bright brighten
brilliance brilliant brim brimstone brine bring brinier briniest brink briny brisk bristle britches brittle
brittlest broach broad broadcast broadcasters broaden broadside brocade broccoli brochure brogue broil
broilers broke broken brokenhearted brokerage brokered brokering brokers bronchitis bronco bronze brooch brood
brook brooks broom broomstick broth brothel brotherhood brotherly brothers brought brow browbeat browbeaten
brown brownie brownish brownstone browse browsers bruise brunch brunette brunt brush brusque brusquest brutal
brutalise brutality brutalize brute brutish bubble bubblier bubbliest bubbly buck bucket buckle bucktoothed
bud buddings buddy budge budget buff buffalo buffered buffering buffers buffet buffoon bug buggers buggier
buggiest buggy bugle buglers build builders buildings buildup built bulb bulbous bulge bulk bulkier bulkiest
bulky bull bulldog bulldoze bulldozers bullet bulletin bulletproof bullfight bullfighters bullfrog bullion
bullish bullshit bully bum bumble bumblebee bummers bump bumpers bumpier bumpiest bumpy bun bunch bundle bung
bungalow bungle bunglers bunion bunk bunkers bunny buoy buoyancy buoyant burble burden burdensome bureau
bureaucracy bureaucrat bureaucratic burger burglar burglarise burglarize burglary burgle burial burlap burlier
burliest burly burn burners burnish burnt burp burr burro burrow bursar burst bury bus busboy bush bushel
bushellings bushier bushiest bushy busier busiest business businesslike businessman businessmen businesswoman
businesswomen busses bust busters bustle busy busybody busywork but butcher butchery butler butt butte
buttercup buttered butterfingers butterfly buttering buttermilk butters butterscotch buttery buttock button
buttonhole buttress buxom buy buyers buyout buzz buzzard buzzers buzzword by bye bygone bylaw bypass bystander
byte byway cab cabaret cabbage cabby cabin cabinet cable caboose cacao cache cachet cackle cacti cactus cad
cadaver caddie caddying cadence cadet cadre cafe cafeteria caffeine cage cagey cagier cagiest cahoot cajole
cake calamity calcium calculate calculation calculator calculi calculus calendar calf caliber calibrate
calibration calibre calico calk call callers calligraphy callings callous callow callus calm calorie calve cam
camaraderie camcorder came camel camellia cameo camera cameraman cameramen camerawoman camerawomen camouflage
camp campaign campaigners campers campground campsite campus can canal canary cancel cancellation cancer
candid candidacy candidate candle candlelight candlestick candor candour candy cane canine canister canker
cannabis cannery cannibal cannibalism cannier canniest cannon cannonball cannot canny canoe canon canonical
canopy cant cantaloupe cantankerous canteen cantered cantering canters canvas canvassers canvasses canyon cap
capability capably capacitance capacitor capacity cape capered capering capers capillary capital
capitalisation capitalise capitalism capitalist capitalization capitalize capitol capitulate capitulation
cappuccino caprice capricious capsize capsule captain caption captivate captive captivity captor capture car
caramel carat caravan carbohydrate carbon carbonate carburetor carburettor carcass carcinogenic card cardboard
cardiac cardigan cardinal cardiology care careen careered careering careers carefree carefuller carefullest
carefully carefulness carelessly carelessness caress caretaker cargo caribou caricature carjack carjackers
carjackings carnage carnal carnation carnival carnivore carnivorous caroled caroling carolled carolling carols
carouse carousel carp carpenter carpentry carpet carriage carriageway carrier carrion carrot carry carryout
cart cartel cartilage cartographer cartography carton cartoon cartoonist cartridge cartwheel carve carvings
cascade case casework caseworkers cash cashew cashier cashmere casings casino cask casket casserole cassette
cast castaway caste casters castigate castigation castings castle castoff castrate castration casual casualty
cat cataclysm cataclysmic catalog catalogue catalyst catamaran catapult cataract catastrophe catastrophic
catcall catch catchier catchiest catchings catchy catechism categorical categorise categorize category catered
caterer catering caterpillar caters catfish cathedral catholic catnap catnip cattier cattiest cattle catty
catwalk caucus caught cauliflower caulk causal causality cause causeway caustic caution cautionary cautious
cavalier cavalry cave caveat caveman cavemen cavern caviar cavity cavort caw cease ceasefire ceaselessly cedar
cede ceiling celebrate celebration celebrity celery celestial celibacy celibate cell cellar cellist cello
cellophane cellular celluloid cellulose cement cemetery censor censorship censure census cent centenary
centennial centered centering centerpiece centers centigrade centimeter centimetre centipede central
centralise centralize centre centrepiece centrifuge century ceramic cereal cerebral ceremonial ceremonious
ceremony certain certainty certifiable certificate certification certify cervical cervices cervix cesarean
cessation cesspool chafe chaff chagrin chain chainsaw chair chairman chairmanship chairmen chairperson
chairwoman chairwomen chalet chalice chalk chalkboard chalkier chalkiest chalky challenge challengers chamber
chameleon champ champagne champion championship chance chancellor chandelier change changeover channel chant
chaos chaotic chap chapel chaperon chaperone chaplain chapter char character characterisation characterise
characteristic characteristically characterization characterize charade charcoal charge chariot charisma
charismatic charitable charitably charity charlatan charm charmers chart chartered chartering charters chase
chasm chassis chaste chasten chastest chastise chastisements chastity chat chateau chateaux chatterbox
chattered chattering chatters chattier chattiest chatty chauffeur chauvinism chauvinist chauvinistic cheap
cheapen cheapskate cheat cheaters check checkbook checkerboard checkered checkering checkers checklist
checkmate checkout checkpoint checkup cheddar cheek cheekbone cheep cheer cheerfuller cheerfullest cheerfully
cheerfulness cheerier cheeriest cheerleader cheery cheese cheeseburger cheesecake cheesecloth cheetah chef
chemical chemist chemistry chemotherapy cheque chequebook chequerboard chequered chequering chequers cherish
cherry cherub cherubim chess chessboard chest chestnut chew chewier chewiest chewy chi chic chick chickadee
chicken chide chief chieftain chiffon child childbearing childbirth childcare childhood childish childlike
childproof children chili chill chilli chillings chilly chime chimney chimp chimpanzee chin china chink chinos
chintz chip chipmunk chippers chiropractor chirp chisel chitchat chits chivalrous chivalry chive chlorinate
chlorine chloroform chlorophyll chocolate choice choicest choir choke cholera cholesterol choose choosier
choosiest choosy chop choppered choppering choppers choppier choppiest choppiness choppy chopstick choral
chord chore choreograph choreographers choreography chortle chorus chose chosen chow chowder christen
christenings chrome chromium chromosome chronic chronically chronicle chronological chronology chrysanthemum
chubbier chubbiest chubby chuck chuckle chug chum chummier chummiest chummy chump chunk chunkier chunkiest
chunky church churchgoer churlish churn chute chutzpah cider cigar cigarette cinch cinder cinema
cinematographer cinnamon cipher circa circle circuit circuitous circuitry circular circulate circulation
circulatory circumcise circumcision circumference circumflex circumstance circumstantial circumvent
circumvention circus cirrhosis cistern citation cite citizen citizenship citric citrus city civic civil
civilian civilisation civilise civility civilization civilize clack clad claim clairvoyance clairvoyant clam
clamber clammier clammiest clammy clamor clamour clamp clampdown clan clandestine clang clank clap clapboard
clappers claptrap claret clarification clarify clarinet clarity clash clasp class classic classical classier
classiest classification classifieds classify classmate classroom classy clatter clause claustrophobia
claustrophobic claw clay clean cleaners cleanings cleanlier cleanliest cleanliness cleanse cleansers cleanup
clear clearance clearings cleat cleavage cleave cleavers clef cleft clemency clench clergy clergyman clergymen
clergywoman clergywomen cleric clerical clerk clever cliche click client clientele cliff cliffhanger climactic
climate climatic climax climb climbers clime clinch cling clinic clinical clinician clink clip clipboard
clippers clippings clique clitoris cloak cloakroom clobber clock clockwise clockwork clod clog cloister clone
close closeout closest closet closure clot cloth clothe clothesline clothespin cloud cloudburst cloudier
cloudiest cloudy clout clove cloven clovers clown club clubhouse cluck clue clump clumsier clumsiest
clumsiness clumsy clung clunk cluster clutch clutter coach coagulate coagulation coal coalesce coalition
coarse coarsen coarsest coast coastal coasters coastline coat coatings coax cob cobalt cobble cobblers
cobblestone cobra cobweb cocaine cock cockeyed cockier cockiest cockiness cockpit cockroach cocktail cocky
cocoa coconut cocoon cod code coeds coeducational coefficient coerce coercion coercive coexist coexistence
coffee coffeehouse coffer coffin cog cogency cogent cognac cognitive cohabit cohabitation coherence coherent
cohesion coil coin coinage coincide coincidence coincidental coke colander colas cold coleslaw colic
collaborate collaboration collaborative collaborator collage collapse collapsible collar collarbone collate
collateral collation colleague collect collectables collectible collection collective collector college
collegiate collide collie collision colloquial colloquialism collusion cologne colon colonel colonial
colonialism colonisation colonise colonist colonization colonize colony color colorblind coloreds colossal
colour colourblind coloureds colt column columnist coma comatose comb combat combatant combative combination
combine combustible combustion come comeback comedian comedown comedy comelier comeliest comestible comet
comeuppance comfier comfiest comfort comfortably comforters comfy comic comical comings comma command
commandant commandeer commanders commandments commando commemorate commemoration commemorative commence
commencements commend commendation comment commentary commentate commentator commerce commercial commercialise
commercialism commercialize commiserate commiseration commission commissioners commit commitments committee
commodity commodore common commonplace commonwealth commotion communal commune communicable communicate
communication communicative communicator communion communique communism communist community commutative
commute commuters compact compaction companion companionship company comparable comparative compare comparison
compartment compartmentalise compartmentalize compass compassion compassionate compatibility compatible
compatriot compel compensate compensation compensatory compete competence competent competition competitive
competitor compilation compile compilers complacency complacent complain complaint complement complementary
complete completest completion complex complexion complexity compliance compliant complicate complication
complicity compliment complimentary comply component compose composers composite composition compost composure
compound comprehend comprehensible comprehension comprehensive compress compression comprise compromise
compulsion compulsive compulsory compunction computation computational compute computerise computerize
computers comrade comradeship con concatenate concatenation concave conceal concede conceit conceivable
conceivably conceive concentrate concentration concentric concept conception conceptual concern concert
concerto concession concierge conciliate conciliation conciliatory concise concisest conclude conclusion
conclusive concoct concoction concord concordance concourse concrete concur concurrence concurrency concurrent
concussion condemn condemnation condensation condense condescend condescension condiment condition conditional
conditioners condo condolence condom condominium condone condor conducive conduct conductor cone confection
confederacy confederate confederation confer conference confess confession confetti confidant confide
confidence confident confidential confidentiality configurable configuration configure confine confinements
confirm confirmation confiscate confiscation conflict conform conformist conformity confound confront
confrontation confuse confusion congeal congenial congenital congest congestion conglomerate congratulate
congratulations congratulatory congregate congregation congress congressional congressman congressmen
congresswoman congresswomen congruent conical conifer coniferous conjecture conjugal conjugate conjugation
conjunction conjure connect connection connective connectivity connector connivance connive connoisseur
connotation connote conquer conqueror conquest conscience conscientious conscious consciousnesses consecrate
consecration consecutive consensus consent consequence consequent consequential conservation conservationist
conservatism conservative conservator conservatory conserve consider considerably considerate consideration
consign consignments consist consistency consistent consolation console consolidate consolidation consomme
consonant consort consortia consortium conspicuous conspiracy conspirator conspiratorial conspire constancy
constant constellation consternation constipate constipation constituency constituent constitute constitution
constitutional constrain constraint constrict constriction construct construction constructive construe consul
consular consulate consult consultancy consultant consultation consumable consume consumerism consumers
consummate consummation consumption contact contagion contagious contain containers contaminate contamination
contemplate contemplation contemplative contemporary contempt contemptible contemptuous contend contenders
content contentedly contention contentious contest contestant context contextual contiguous continent
continental contingency contingent continual continuation continue continuity continuous continuum contort
contortion contour contraband contraception contraceptive contract contraction contractor contractual
contradict contradiction contradictory contraption contrary contrast contravene contravention contribute
contribution contributor contributory contrite contrition contrive control controllable controllers
controversial controversy convalesce convalescence convalescent convection convene convenience convenient
convent convention conventional converge convergence conversant conversation conversational converse
conversion convert converters convertible convex convey conveyance convict conviction convince convincingly
convivial convoluted convoy convulse convulsion convulsive coo cook cookbook cookie cookout cool coolers coop
cooperate cooperation cooperative coordinate coordination coordinator cop cope copier copilot copious
copperhead coppers copter copulate copulation copy copyright coral cord cordial cordiality cordon corduroy
core cork corkscrew corn cornbread cornea cornered cornering corners cornerstone cornet cornflakes cornier
corniest cornmeal cornstarch corny corollary coronary coronation coroner corporal corporate corporation corps
corpse corpulent corpus corpuscle corral correct correction corrective corrector correlate correlation
correspond correspondence correspondent correspondingly corridor corroborate corroboration corrode corrosion
corrosive corrugate corrupt corruptible corruption corsage corset cortex cosier cosiest cosiness cosmetic
cosmic cosmology cosmonaut cosmopolitan cosmos cost costar costings costlier costliest costume cosy cot
cottage cotton cottontail cottonwood couch cougar cough could council councillor councilor counsel counselings
counsellor counselor count countdown countenance counteract counterattack counterbalance counterclockwise
countered counterexample counterfeit counterfeiters countering counterpart counterproductive counters
countersign countess country countryman countrymen countryside countrywoman countrywomen county coup couple
coupon courage courageous courier course court courteous courtesy courthouse courtroom courtship courtyard
cousin cove covenant coverage coverall covered covering covers covert covet covetous cow coward cowardice
cowboy cowered cowering cowers cowgirl cowhide coworker cox coy coyote cozier coziest coziness cozy crab
crabbier crabbiest crabby crack crackdown crackers crackle crackpot cradle craft craftier craftiest craftsman
craftsmanship craftsmen crafty crag craggier craggiest craggy cram cramp cranberry crane cranium crank
crankier crankiest cranky cranny crap crappier crappiest crappy crash crass crate cratered cratering craters
cravat crave cravings crawl crayfish crayon craze crazier craziest craziness crazy creak creakier creakiest
creaky cream creamier creamiest creamy crease create creation creative creativity creator creature credence
credential credibility credible credibly credit creditor credo credulous creed creek creep creepier creepiest
creepy cremate cremation crematoria crematorium creole crepe crept crescendo crescent crest crestfallen cretin
cretinous crevasse crevice crew crib crick cricket cried cries crime criminal crimp crimson cringe crinkle
crinklier crinkliest crinkly cripple crises crisis crisp crispier crispiest crispy crisscross criteria
criterion critic critical criticise criticism criticize critique critter croak crochet crock crockery
crocodile crocus crofts croissant crony crook crookeder crookedest crooks croon crooners crop croquet cross
crossbow crosscheck crossfire crossings crossover crossroad crosstown crosswalk crossword crotch crouch crow
crowbar crowd crown crucial crucifix crucifixion crucify cruddier cruddiest cruddy crude crudest crudity cruel
cruelty cruise cruisers crumb crumble crumblier crumbliest crummier crummiest crummy crumple crunch crunchier
crunchiest crunchy crusade crusaders crush crust crustacean crustier crustiest crusty crutch crux cry crybaby
cryings crypt cryptic cryptically crystal crystallisation crystallise crystallization crystallize cs cub cube
cubic cubicle cuckoo cucumber cuddle cuddlier cuddliest cuddly cue cued cuff cuing cuisine culinary cull
culminate culmination culpability culpable culprit cult cultivate cultivation cultural culture cumbersome
cumming cums cumulative cunning cup cupboard cupcake cupfuls cur curator curb curd curdle cure curfew curio
curiosity curious curl curlers curlier curliest currant currency current curricula curriculum curry curse
cursor cursory curt curtail curtain curtsy curvature curve curvier curviest curvy cushion cussed cusses
cussing custard custodial custodian custody custom customary customers customisation customise customization
customize cut cutback cute cuticle cutlery cutlet cutoff cutters cutthroat cuttings cyanide cybernetics
cyberspace cycle cyclic cyclical cyclist cyclone cylinder cylindrical cymbal cynic cynical cynicism cypress
cyst czar dab dabble dachshund dad daddy daemon daffodil daft dagger daily daintier daintiest dainty dairy
dais daisies dally dam damage dame damn damnation damnedest damp dampen dampers damsel dance dancers dandelion
dandier dandiest dandruff dandy danger dangerous dangle dank dapper dare daredevil dark darken darkroom
darling darn darneder darnedest dart dash dashboard dastardly data database date datum daub daughter daunt
dawdle dawn day daybreak daydream daydreamers daylight daytime daze dazzle deacon deaconess dead deaden
deadlier deadliest deadline deadlock deadpan deaf deafen deal dealers dealership dealings dealt dean dear
dearth death deathbed deathtrap deaves debase debasements debatable debate debauchery debilitate debility
debit debonair debrief debriefings debris debt debtor debug debunk debut debutante decade decadence decadent
decaf decaffeinate decal decanter decapitate decathlon decay decease deceit deceitfully deceitfulness deceive
decency decent decentralisation decentralise decentralization decentralize deception deceptive decibel decide
decidedly deciduous decimal decimate decipher decision decisive deck declaration declare declension decline
decode decompose decomposition decor decorate decoration decorative decorator decorous decorum decoy decrease
decree decrepit decriminalise decriminalize decry dedicate dedication deduce deduct deductible deduction
deductive deed deem deep deepen deer deface defamation defamatory defame default defeat defeatist defecate
defect defection defective defector defence defend defendant defenders defense defensible defensive defer
deference deferential defiance defiant deficiency deficient deficit defile definable define definite
definition definitive deflate deflation deflect deflection deforestation deform deformation deformity defraud
defrost deft defunct defuse defy degenerate degeneration degradation degrade degree dehydrate dehydration
deify deign deity deject dejectedly dejection delay delectable delegate delegation delete deleterious deletion
deli deliberate deliberation delicacy delicate delicatessen delicious delight delightfully delimit delimiters
delineate delinquency delinquent delirious delirium deliver deliverance delivery delta delude deluge delusion
deluxe delve demagogic demagogue demand demean demeanor demeanour demented dementia demerit demise democracy
democrat democratic democratically demoed demographic demoing demolish demolition demon demonic demonstrably
demonstrate demonstration demonstrative demonstrator demoralise demoralize demos demote demotion demount
demure demurest den denial denigrate denim denomination denominator denote denounce dense densest density dent
dental dentist dentistry denture denunciation deny deodorant deodorise deodorize depart departmental
departments departure depend dependant dependence dependency dependent depict depiction deplete depletion
deplorable deplorably deplore deploy deployments deport deportation depose deposit depot deprave depravity
deprecate depreciate depreciation depress depressingly depression deprivation deprive depth deputy derail
derailments derange derbies derelict deride derision derivation derivative derive derogatory derricks descend
descendant descendent descent describable describe description descriptive descriptor desecrate desecration
desegregate desegregation desert deserters deserve design designate designation designers desirability
desirable desire desirous desist desk desktop desolate desolation despair desperate desperation despicable
despise despite despondent despot despotic dessert destabilise destabilize destination destine destiny
destitute destitution destroy destroyers destruction destructive detach detachments detail detain detect
detection detective detector detente detention deter detergent deteriorate deterioration determinable
determination determine determiners determinism deterministic deterrence deterrent detest dethrone detonate
detonation detonator detour detox detract detriment detrimental devaluation devalue devastate devastation
develop developers developments deviant deviate deviation device devil devilish devious devise devoid
devolution devolve devote devotedly devotee devotion devour devout dew dexterity dexterous diabetes diabetic
diabolical diagnose diagnosis diagnostic diagonal diagram dial dialect dialings diallings dialog dialogue
diameter diametrically diamond diaper diaphragm diarrhea diarrhoea diary diatribe dice dicey dichotomy dicier
diciest dicks dictate dictation dictator dictatorial dictatorship diction dictionary did die died diesel diet
dietary differ difference different differential differentiate differentiation difficult difficulty diffuse
diffusion dig digested digestible digesting digestion digestive digests digit digital digitise digitize
dignify dignitary dignity digress digression dike dilapidated dilapidation dilate dilation dilemma diligence
diligent dill dilute dilution dim dime dimension dimensional diminish diminutive dimple din dine diners dinghy
dingier dingiest dingy dinnered dinnering dinners dinosaur diocese dioxide dip diphtheria diphthong diploma
diplomacy diplomat diplomata diplomatic diplomatically dipstick dire direct direction directive director
directory direst dirge dirt dirtier dirtiest dirty disability disable disadvantage disadvantageous disaffect
disagree disagreeably disagreements disallow disambiguate disappear disappearance disappoint disappointingly
disappointments disapproval disapprove disapprovingly disarm disarmament disarray disaster disastrous disavow
disavowal disband disbelief disbelieve disburse disbursements disc discard discern discernible discharge
disciple disciplinarian disciplinary discipline disclaim disclaimers disclose disclosure disco discolor
discoloration discolour discolouration discomfort disconcert disconnect disconnection disconsolate discontent
discontinuation discontinue discontinuity discord discordant discount discourage discouragements discourse
discourteous discourtesy discover discoverers discovery discredit discreet discrepancy discrete discretion
discretionary discriminate discrimination discriminatory discus discusses discussion disdain disease disembark
disembarkation disenchant disenfranchise disengage disentangle disfavor disfavour disfigure disfigurements
disgrace disgracefully disgruntle disguise disgust disgustingly dish dishearten dishevel dishonest dishonesty
dishonor dishonorably dishonour dishonourably dishtowel dishwasher disillusion disincentive disinfect
disinfectant disingenuous disinherit disintegrate disintegration disinterest disjoint disk diskette dislike
dislocate dislocation dislodge disloyal disloyalty dismal dismantle dismay dismember dismiss dismissal
dismissive dismount disobedience disobedient disobey disorder disorganisation disorganise disorganization
disorganize disorient disorientation disown disparage disparate disparity dispassionate dispatch dispel
dispensable dispensary dispensation dispense dispensers dispersal disperse dispersion dispirit displace
displacements display displease displeasure disposable disposal dispose disposition dispossess
disproportionate disprove dispute disqualification disqualify disquiet disregard disrepair disreputable
disrepute disrespect disrespectfully disrupt disruption disruptive dissatisfaction dissatisfy dissect
dissection dissed disseminate dissemination dissension dissent dissenters dissertation disservice dissidence
dissident dissimilar dissimilarity dissing dissipate dissipation dissociate dissociation dissolute dissolution
dissolve dissonance dissuade distance distant distaste distastefully distend distention distil distill
distillation distillers distillery distinct distinction distinctive distinguish distort distortion distract
distraction distraught distress distressingly distribute distribution distributor district distrust
distrustfully disturb disturbance disuse ditch dither ditto ditty dive diverge divergence divergent divers
diverse diversification diversify diversion diversity divert divest divide dividend dividers divine divinest
divinity divisible division divisive divisor divorce divorcee divulge dizzier dizziest dizziness dizzy do
docile dock docket doctor doctorate doctrine document documentary documentation dodge dodo doe doer dog
doggedly doggerel doggone doggonest doghouse dogma dogmatic dogwood doily doing doldrums dole dolefully doll
dollar dollhouse dollies dollop dolphin domain dome domestic domesticate domesticity domicile dominance
dominant dominate domination domineer dominion domino don donate donation done donkey donor doodad doodle
doohickey doom doomsday door doorbell doorknob doorman doormat doormen doorstep doorway dope dopey dopier
dopiest dorkier dorkiest dorks dorky dormant dormitory dorms dorsal dos dosage dose dossier dot dote double
doubly doubt doubtfully dough doughnut dour douse dove dowdier dowdiest dowdy down downcast downers downfall
downgrade downhearted downhill downier downiest download downplay downpour downright downsize downstairs
downstate downstream downtime downtown downtrodden downturn downward downwind downy dowry doze dozen drab
draconian draft draftier draftiest draftsman draftsmen drafty drag dragon dragonfly drain drainage drakes
drama dramatic dramatically dramatisation dramatise dramatist dramatization dramatize drank drape drapery
drastic drastically draught draughtier draughtiest draughtsman draughtsmen draughty draw drawback drawbridge
drawers drawings drawl drawn dread dreadfully dreadlocks dream dreamers dreamier dreamiest dreamt dreamy
drearier dreariest dreary dredge dregs drench dress dressers dressier dressiest dressings dressmaker dressy
drew dribble dried drier dries driest drift drifters driftwood drill drily drink drinkers drinkings drip drive
drivel driven drivers driveway drivings drizzle droll drone drool droop drop dropout droppings dross drought
drove drown drownings drowse drowsier drowsiest drowsiness drowsy drudge drudgery drug druggist drugstore drum
drummers drumstick drunk drunkard drunken dry dryers dual dualism dub dubious duchess duck duckling duct dud
dude due duel duellings duet duff dug dugout duke dull dully duly dumb dumbbell dumbfound dummy dump dumpier
dumpiest dumpling dumpster dumpy dunce dune dung dungeon dunk dunno duo dupe duplex duplicate duplication
duplicity durability durable duration duress during dusk duskier duskiest dusky dust dustbin dustier dustiest
dustmen dustpan dusty dutiful duty duvet dwarf dwell dwellers dwellings dwelt dwindle dye dyed dying dykes
dynamic dynamical dynamism dynamite dynamo dynasty dysentery dysfunction dysfunctional dyslexia dyslexic each
eager eagle ear earache eardrum earl earlier earliest earlobe earmark earmuff earn earners earnest earnings
earphone earplug earrings earshot earsplitting earth earthier earthiest earthiness earthlier earthliest
earthquake earthshaking earthworm earthy earwax ease easel easier easiest east eastbound easterly eastern
easterners eastward easy easygoing eat eaten eaters eatery eave eavesdrop eavesdroppers ebb ebony ebullience
ebullient eccentric eccentricity ecclesiastical echo eclair eclectic eclipse ecological ecologist ecology
economic economical economise economist economize economy ecosystem ecstasy ecstatic ecumenical eczema eddy
edge edgewise edgier edgiest edgy edible edict edification edifice edify edit edition editor editorial
editorship educate education educational educator eel eerie eeriest eerily effect effective effectual
effeminate effervescence effervescent efficiency efficient effigy effort effortlessly effusive egalitarian
egalitarianism egg egghead eggplant eggshell ego egocentric egoism egotism egotist egotistical egregious eh
eigenvalue eight eighteen eighteenth eighth eightieth eighty either ejaculate ejaculation eject ejection eke
eked eking elaborate elaboration elapse elastic elasticity elate elation elbow elbowroom elder eldest elect
election elective elector electoral electorate electric electrical electrician electricity electrify
electrocute electrocution electrode electrolysis electromagnetic electron electronic electronically
electrostatic elegance elegant elegy element elemental elementary elephant elevate elevation elevator eleven
eleventh elf elfin elicit eligibility eligible eliminate elimination elite elitism elitist elk ellipse
ellipsis elliptic elliptical elm elongate elope elopements eloquence eloquent else elsewhere elucidate elude
elusive elves em emaciate email emanate emancipate emancipation embalm embankment embargo embark embarrass
embarrassingly embarrassments embassy embattled embed embellish embellishments ember embezzle embezzlers
embitter emblazon emblem embodiment embody emboss embrace embroider embroidery embroil embryo embryonic emcee
emerald emerge emergence emergency emergent emeritus emigrant emigrate emigration eminence eminent emir
emirate emissary emission emit emotion emotional emotive empathise empathize empathy emperor emphases emphasis
emphasise emphasize emphatic emphatically emphysema empire empirical employ employee employers employments
emporium empower empress emptier emptiest emptiness empty emulate emulation emulator emulsion enable enact
enactments enamel enamellings enamor enamour encapsulate encase enchant enchantments enchilada encircle
enclave enclose enclosure encode encompass encore encounter encourage encouragements encroach encrypted
encryption encumber encumbrance encyclopaedia encyclopedia end endanger endear endearments endeavor endeavour
endemic endings endive endlessly endorse endorsements endow endowments endurance endure endways enema enemy
energetic energetically energise energize energy enforce enfranchise engage engagements engender engine
engineered engineering engineers engrave engravers engravings engross engulf enhance enhancements enigma
enigmatic enjoy enjoyments enlarge enlargements enlighten enlist enlistments enliven enmity enormity enormous
enough enquire enquiry enrage enrich enrol enroll enrollments enrolments ensconce ensemble enshrine ensign
enslave ensue ensure entail entangle entanglements enter enterprise entertain entertainers entertainments
enthral enthrall enthuse enthusiasm enthusiast enthusiastic enthusiastically entice enticements entire
entirety entitle entitlements entity entomologist entomology entourage entrails entrance entrant entrap
entreat entreaty entree entrench entrepreneur entrepreneurial entropy entrust entry entryway entwine enumerate
enumeration enunciate enunciation envelop envelope enviable envious environment environmental environmentalist
environs envisage envision envoy envy enzyme eon epaulet epaulette ephemeral epic epicenter epicentre epidemic
epidermis epigram epilepsy epileptic epilogue episode episodic epistle epitaph epithet epitome epitomise
epitomize epoch epsilon equal equalise equality equalize equanimity equate equation equator equatorial
equestrian equilateral equilibrium equine equinox equip equitable equity equivalence equivalent equivocal era
eradicate eradication erase erasers erasure erect erection ergo ergonomic erode erosion erotic erotically
eroticism err errand errant erratic erratically erroneous error erstwhile erudite erudition erupt eruption
escalate escalation escalator escapade escape escapism escapist eschew escort esophagi esophagus esoteric
especial espionage espouse espresso essay essence essential establish establishments estate esteem estimable
estimate estimation estrange estrangements estrogen estuary etch etchings eternal eternity ether ethereal
ethic ethical ethnic ethos etiquette etymological etymology eulogise eulogize eulogy eunuch euphemism
euphemistic euphemistically euphoria euphoric eureka euthanasia evacuate evacuation evacuee evade evaluate
evaluation evangelical evangelism evangelist evangelistic evaporate evaporation evasion evasive eve even
evenhanded evenings event eventual eventuality ever evergreen everlasting evermore every everybody everyday
everyone everyplace everything everywhere evict eviction evidence evident evil evocative evoke evolution
evolutionary evolve ewe exacerbate exact exaggerate exaggeration exalt exaltation exam examination examine
examiners example exasperate exasperation excavate excavation exceed exceedingly excel excellence excellent
except exception exceptional excerpt excess excessive exchange excise excision excitable excite excitedly
excitements exclaim exclamation exclude exclusion exclusive excommunicate excommunication excrement excrete
excruciating excursion excusable excuse execs executable execute execution executioners executive executor
exemplary exemplify exempt exemption exercise exert exertion exhale exhaust exhaustion exhaustive exhibit
exhibition exhibitionism exhibitionist exhibitor exhilarate exhilaration exhort exhortation exhumation exhume
exile exist existence existent existential exit exodus exonerate exoneration exorbitant exorcism exorcist
exotic expand expanse expansion expansionist expansive expatriate expect expectancy expectant expectation
expediency expedient expedite expedition expel expend expendables expenditure expense expensive experience
experiment experimental experimentation expert expertise expiration expire expiry explain explanation
explanatory expletive explicable explicit explode exploit exploitation exploration exploratory explore
explorers explosion explosive exponent exponential export exportation exporters expos expose exposition
exposure expound express expression expressive expressway expropriate expropriation expulsion exquisite extant
extemporaneous extend extension extensive extent exterior exterminate extermination exterminator external
extinct extinction extinguish extinguishers extol extort extortion extortionate extra extract extraction
extracurricular extradite extradition extraneous extraordinary extrapolate extrapolation extraterrestrial
extravagance extravagant extreme extremest extremism extremist extremity extricate extrovert exuberance
exuberant exude exult exultant exultation eye eyeball eyebrow eyed eyeglass eyelash eyelid eyeliner eyesight
eyesore eyewitness fable fabric fabricate fabrication fabulous facade face facet facetious facial facile
facilitate facility facsimile fact faction factor factorial factorisation factorization factory factual
faculty fad fade faecal faeces fagged fagging faggot fagot fail failings failure faint fair fairground fairy
faith faithfully faithfulness faithfuls fake falcon fall fallacious fallacy fallen fallible fallout false
falsehood falsest falsetto falsification falsify falsity falter falterings fame familiar familiarise
familiarity familiarize family famine famish famous fan fanatic fanatical fanaticism fancier fanciest fanciful
fancy fanfare fang fannies fantasise fantasize fantastic fantastically fantasy far faraway farce farcical fare
farewell farm farmers farmhouse farmland farmyard farsighted farted farther farthest farting farts fascinate
fascination fascism fascist fashion fashionably fast fasten fasteners fastenings fastidious fat fatal fatalism
fatalistic fatality fate father fatherhood fatherland fathom fatigue fatten fattier fattiest fatty fatuous
faucet fault faultier faultiest faulty fauna favor favorably favorite favoritism favour favourably favourite
favouritism fawn faxed faxes faxing faze fear fearfully fearlessly fearlessness fearsome feasibility feasible
feast feat feather featherier featheriest feathery feature fecal feces fed federal federalism federalist
federate federation fee feeble feeblest feed feedback feedbag feeders feedings feel feelers feelings feet
feign feint feistier feistiest feisty feline fell felling fellow fellowship felon felony felt female feminine
femininity feminism feminist fen fence fend fenders ferment fermentation fern ferocious ferocity ferret ferry
fertile fertilisation fertilise fertilisers fertility fertilization fertilize fertilizers fervent fervor
fervour fester festival festive festivity festoon fests fetal fetch fete fetid fetish fetter fetus feud feudal
feudalism fever feverish few fez fezzes fiance fiancee fiasco fiats fib fibbers fiberglass fibers fibre
fibreglass fibrous fiche fickle ficklest fiction fictional fictitious fiddle fiddlers fiddly fidelity fidget
fidgety field fieldwork fiend fiendish fierce fiercest fierier fieriest fiery fiesta fifteen fifteenth fifth
fiftieth fifty fig fight fighters figments figurative figure figurehead filament filch file filet filibuster
filigree fill fillet fillings filly film filmier filmiest filmmaker filmy filter filth filthier filthiest
filthy fin finagle final finale finalise finalist finality finalize finance financial financier finch find
finders findings fine finesse finger fingernail fingerprint fingertip finickier finickiest finicky finish
finite fir fire firearm firebrand firecracker firefighter firefly fireman firemen fireplace fireproof fireside
firewall firewood firework firm firmware first firsthand fiscal fish fishbowl fisher fisherman fishermen
fishery fishier fishiest fishnet fishtail fishy fission fissure fist fit fittings five fix fixation fixture
fizz fizzier fizziest fizzle fizzy fjord flabbergast flabbier flabbiest flabby flaccid flag flagpole flagrant
flagship flagstone flail flair flak flake flakier flakiest flaky flamboyance flamboyant flame flamenco
flamingo flamings flammable flank flannel flap flapjack flare flash flashback flashers flashier flashiest
flashlight flashy flask flat flatten flattered flatterer flattering flatters flattery flatulence flaunt
flautist flavor flavorings flavour flavourings flaw flawlessly flea fleck fled fledged fledgling flee fleece
fleecier fleeciest fleecy fleet flesh fleshier fleshiest fleshy flew flex flexibility flexible flexibly
flextime flick flickered flickering flickers flied flier flies fliest flight flightier flightiest flighty
flimsier flimsiest flimsiness flimsy flinch fling flint flip flippant flippers flirt flirtation flirtatious
flit float flock flog floggings flood floodgate floodlight floodlit floor floozy flop flophouse floppier
floppiest floppy floral floras florid florist floss flotilla flounce flounder flour flourish flout flow
flowerbed flowered flowerier floweriest flowering flowerpot flowers flowery flown flu flubbed flubbing flubs
fluctuate fluctuation flue fluency fluent fluff fluffier fluffiest fluffy fluid fluidity fluke flung flunk
flunky fluorescent fluoride flurry flush fluster flute flutist flutter flux fly flyers flyover flyswatter foal
foam foamier foamiest foamy focal focus fodder foe fog fogbound fogey foggier foggiest foggy foghorn fogy
foible foil foist fold folders foliage folk folklore folksier folksiest folksy follicle follow followers
followings folly foment fond fondle font food foodstuff fool foolhardier foolhardiest foolhardy foolish
foolproof foot footage football footbridge foothill foothold footings footlights footlocker footloose footnote
footpath footprint footsie footstep footstool footwear footwork for forage foray forbade forbear forbearance
forbid forbidden forbiddings forbore forborne force forcefully forceps forcible forcibly ford fore forearm
forebode forebodings forecast foreclose foreclosure forefather forefinger forefront forego foregone foreground
forehand forehead foreign foreigners foreleg foreman foremen foremost forensic foreplay forerunner foresaw
foresee foreseen foreshadow foresight foreskin forest forestall forestry foretaste foretell forethought
foretold forever forewarn forewent foreword forfeit forgave forge forgers forgery forget forgetfulness
forgivable forgive forgiven forgo forgone forgot forgotten fork forklift forlorn form formal formaldehyde
formalise formality formalize format formation formative formerly formidable formidably formula formulae
formulate formulation fornicate fornication forsake forsaken forsook forswear forswore forsworn fort forte
forth forthcoming forthright forthwith fortieth fortification fortify fortitude fortnight fortress fortuitous
fortunate fortune forty forum forward forwent fossil fossilise fossilize foster fought foul found foundation
foundered foundering founders foundling foundry fount fountain four fourteen fourteenth fourth fowl fox
foxhole foxier foxiest foxtrot foxy foyer fracas fractal fraction fractional fractious fracture fragile
fragility fragment fragmentary fragmentation fragrance fragrant frail frailty frame framework franc franchise
frank frankfurter frantic frantically fraternal fraternise fraternity fraternize frats fraud fraudulent
fraught fray freak freckle free freebie freedom freehand freelance freelancers freeload freeloaders freest
freethinker freethinking freeway freewheel freeze freezers freight freighters french frenetic frenzy frequency
frequent fresh freshen freshman freshmen freshwater fret fretfully friar friction fridge fried friend
friendlier friendlies friendliest friendliness friendship fries frieze frigate fright frighten frighteningly
frightfully frigid frigidity frill frillier frilliest frilly fringe frisk friskier friskiest frisky fritter
frivolity frivolous frizz frizzier frizziest frizzy fro frock frog frolic frolicked frolicking from frond
front frontage frontal frontier frost frostbit frostbite frostbitten frostier frostiest frostings frosty froth
frothier frothiest frothy frown froze frozen frugal frugality fruit fruitcake fruitier fruitiest fruition
fruitlessly fruity frumpier frumpiest frumpy frustrate frustration fry fucked fucker fucking fucks fudge fuel
fugitive fulcrum fulfil fulfill full fuller fully fumble fume fumigate fumigation fun function functional
functionality fund fundamental fundamentalism fundamentalist funeral fungal fungi fungicide fungus funk funked
funkier funkiest funking funks funky funnel funnier funniest funny fur furious furl furlong furlough furnace
furnish furnishings furniture furor furore furrier furriest furrow furry further furthermore furthest furtive
fury fuse fuselage fusion fuss fussier fussiest fussy futile futility future futuristic fuzz fuzzier fuzziest
fuzzy gab gabbier gabbiest gable gadget gaffe gag gaggle gaiety gaily gain gait gal gala galactic galaxy gale
gall gallant gallantry gallbladder gallery galley gallivant gallon gallop gallows galore galosh galvanise
galvanize gambit gamble gamblers game gamest gamma gamut gander gang gangland gangling gangplank gangrene
gangster gangway gap gape garage garb garbage garble garden gardeners gardenia gargantuan gargle gargoyle
garish garland garlic garment garnet garnish garret garrison garrulous garter gas gaseous gash gasket gasoline
gasp gassier gassiest gassy gastric gastronomic gasworks gate gatecrasher gateway gather gatherings gauche
gauchest gaudier gaudiest gaudy gauge gaunt gauntlet gauze gave gavel gawk gawkier gawkiest gawky gay gaze
gazebo gazelle gazette gear gearshift gee geed geekier geekiest geeks geeky geese geezer geisha gel gelatin
geld geldings gem gender gene genealogical genealogist genealogy genera general generalisation generalise
generality generalization generalize generate generation generator generic generically generosity generous
geneses genesis genetic genetically geneticist genial genie genii genital genitalia genius genocide genre gent
genteel gentile gentility gentle gentleman gentlemen gentlest gentrification gentry genuflect genuine genus
geographer geographic geographical geography geologic geological geologist geology geometric geometrically
geometry geranium gerbil geriatric germ germicide germinate germination gerrymander gerund gestation
gesticulate gesture get getaway getup geyser ghastlier ghastliest ghastly ghetto ghost ghostlier ghostliest
ghostwriter ghoul ghoulish giant gibber gibberish gibe giblet giddier giddiest giddiness giddy gift gig
gigabyte gigantic giggle gild gill gilt gimme gimmick gimmicky gin ginger gingerbread gingham giraffe girder
girdle girl girlfriend girlhood girlish girth gist give giveaway given gizmo gizzard glacial glacier glad
gladden glade gladiator glamorise glamorize glamorous glamour glance gland glandular glare glass glassier
glassiest glassware glassy glaze gleam gleamings glean glee gleefully glens glib glide gliders glimmer glimpse
glint glisten glitch glitter glitz glitzier glitziest glitzy gloat global globe globetrotter globs globular
globule gloom gloomier gloomiest gloominess gloomy glorification glorify glorious glory gloss glossary
glossier glossiest glossy glove glow glowered glowering glowers glowingly glowworm glucose glue glum glut
glutton gluttony glycerin glycerine gnarl gnarlier gnarliest gnarly gnash gnat gnaw gnome gnu go goad goal
goalie goalkeeper goalpost goat goatee gob gobble gobbledegook gobbledygook goblet goblin god godchild
godchildren goddamn goddess godfather godforsaken godlier godliest godlike godmother godparent godsend goes
gofer goggle going gold golden goldfish goldsmith golf golfers golly gondola gone goners gong gonna gonorrhea
gonorrhoea goo good goodbye goodnight goodwill goody gooey goof goofier goofiest goofy gooier gooiest goon
goose gopher gore gorge gorgeous gorier goriest gorilla gory gosh gosling gospel gossamer gossip got gotta
gotten gouge goulash gourd gourmet gout govern governess governmental governments governor governorship gown
grab grace gracefully gracefulness gracious gradation grade graders gradient grads gradual graduate graduation
graffiti graffito graft grain grainier grainiest grainy gram grammar grammatical gramophone grand grandchild
grandchildren granddad granddaughter grandeur grandfather grandiose grandma grandmother grandpa grandparent
grandson grandstand granite granny granola grant granular granulate granule grape grapefruit grapevine graph
graphic graphical graphite grapple grasp grass grasshopper grassier grassiest grassland grassy grate
gratefully graters gratification gratify gratings gratis gratitude gratuitous gratuity grave gravel graven
gravest gravestone graveyard gravitate gravitation gravitational gravity gravy gray grayish grays graze grease
greasier greasiest greasy great greed greedier greediest greediness greedy green greenback greenery greenhorn
greenhouse greenish greet greetings gregarious gremlin grenade grew grey greyhound greyish grid griddle
gridiron gridlock grief grievance grieve grievous grill grille grim grimace grime grimes grimier grimiest
grimy grin grind grinders grindstone gringo grip gripe grislier grisliest grisly gristle grit grittier
grittiest gritty grizzled grizzlier grizzliest grizzly groan grocer grocery groggier groggiest groggy groin
groom groove groovier grooviest groovy grope gross grotesque grotto grouch grouchier grouchiest grouchy ground
groundhog groundings groundlessly groundswell groundwork group groupers groupie groupings grouse grove grovel
grow growers growl grown growth groyne grub grubbier grubbiest grubby grudge gruel gruellings gruesome
gruesomest gruff grumble grumpier grumpiest grumpy grunge grungier grungiest grungy grunt guacamole guarantee
guarantor guaranty guard guardedly guardian guardrail gubernatorial guerrilla guess guesstimate guesswork
guest guffaw guidance guide guidebook guideline guild guile guillotine guilt guiltier guiltiest guilty guinea
guise guitar guitarist gulch gulf gull gullet gullibility gullible gully gulp gum gumbo gumdrop gummier
gummiest gummy gumption gun gunboat gunfire gunman gunmen gunners gunnysack gunpoint gunpowder gunrunner
gunrunning gunshot guppy gurgle guru gush gushers gushier gushiest gushy gust gustier gustiest gusto gusty gut
gutsier gutsiest gutsy guttered guttering gutters guttural guy guzzle guzzlers gybe gym gymnasium gymnast
gymnastics gynaecological gynaecologist gynaecology gynecological gynecologist gynecology gypped gypping gypsy
gyrate gyration gyroscope ha haberdashery habit habitat habitation habitual hack hackers hackney hacksaw had
haddock haemoglobin haemophilia haemophiliac haemorrhage haemorrhoid hag haggard haggle hail hailstone hair
hairbrush haircut hairdo hairdresser hairier hairiest hairline hairnet hairpiece hairsplitting hairstyle
hairstylist hairy hale halest half halfhearted halftime halfway halibut hall hallelujah hallmark hallow
hallucinate hallucination hallucinogenic hallway halo halon halt haltered haltering halters halve ham
hamburger hamlet hammered hammering hammers hammock hamper hamster hamstring hamstrung hand handbag handbook
handcuff handedness handfuls handgun handicap handicraft handier handiest handiwork handkerchief handle
handlebar handlers handmade handout handpick handrail handshake handsome handsomest handstand handwriting
handwritten handy handyman handymen hang hangar hangers hangings hangout hangover hanker hankerings hankie
hanky haphazard hapless happen happenings happier happiest happiness happy harangue harass harbor harbour hard
hardback hardball hardcover harden hardheaded hardhearted hardier hardiest hardliner hardship hardware
hardwood hardy hare harebrained harelip harem hark harlot harm harmfully harmlessly harmonic harmonica
harmonious harmonisation harmonise harmonization harmonize harmony harness harp harpist harpoon harpsichord
harried harries harrow harrying harsh hart harvest harvesters has hash hashish hassle haste hasten hastier
hastiest hasty hat hatch hatchback hatchet hate hatefully hatred haughtier haughtiest haughtiness haughty haul
haunch haunt have haven havoc hawk hay hays haystack haywire hazard hazardous haze hazelnut hazels hazier
haziest hazings hazy he head headache headband headers headfirst headgear headhunter headier headiest headings
headland headlight headline headlong headmaster headmistress headphone headquarter headrest headroom headstone
headstrong headway headwind heady heal healers health healthcare healthier healthiest healthy heap hear heard
hearings hearsay hearse heart heartache heartbeat heartbreak heartbroken heartburn hearten heartfelt hearth
heartier heartiest heartland heartthrob heartwarming hearty heat heatedly heaters heath heathen heave heaven
heavenlier heavenliest heavier heaviest heaviness heavy heavyweight heckle hecklers hectic hedge hedgehog
hedonism hedonist hedonistic heed heel heftier heftiest hefty heifer height heighten heinous heir heiress
heirloom heist held helicopter heliport helium hell hellish hello helm helmet help helpers helpfully
helpfulness helpings helplessly helplessness hem hemisphere hemline hemlock hemoglobin hemophilia hemophiliac
hemorrhage hemorrhoid hemp hen hence henceforth henchman henchmen hepatitis her herald herb herbal herbivore
herbivorous herd here hereabouts hereafter hereby hereditary heredity herein heresy heretic heretical herewith
heritage hermaphrodite hermetic hermit hernia hero heroic heroically heroin heroine heroism heron herpes
herrings herself hertz hes hesitancy hesitant hesitate hesitation heterogeneous heterosexual heterosexuality
heuristic hew hexadecimal hexagon hexagonal hey heyday hi hiatus hibernate hibernation hiccup hick hickey
hickory hid hidden hide hideaway hideous hideout hierarchical hierarchy hieroglyphic high highbrow highland
highlight highlighters highway hijack hijackers hijackings hike hikers hilarious hilarity hill hillbilly
hillier hilliest hills hillside hilltop hilly hilt him himself hind hindered hindering hinders hindquarter
hindrance hindsight hinge hint hinterland hip hippie hippo hippopotamus hippy hire his hisses histogram
historian historic historical history histrionic hit hitch hitchhike hitchhikers hither hitherto hive ho hoard
hoarders hoarse hoarsest hoax hobbit hobble hobby hobbyhorse hobgoblin hobnob hobo hock hockey hodgepodge hoe
hoed hog hoist hokey hokier hokiest hold holders holdings holdover holdup hole holiday holier holiest holiness
holistic holler hollies hollow holocaust hologram holster holy homage home homecoming homeland homelessness
homelier homeliest homemade homemaker homeopathic homeopathy homeowner homered homering homeroom homers
homesick homespun homestead hometown homeward homework homey homicidal homicide homier homiest homogeneity
homogeneous homogenise homogenize homonym homophobic homosexual homosexuality honcho hone honest honesty honey
honeycomb honeymoon honeysuckle honk honor honorably honorary honour honourably hood hoodlum hoodwink hoof
hook hookers hooligan hoop hooray hoot hooves hop hope hopefully hopefulness hopefuls hopelessly hopelessness
hopscotch horde horizon horizontal hormone horn hornet hornier horniest horny horoscope horrendous horrible
horribly horrid horrific horrify horror horse horseback horseman horseplay horsepower horseradish horseshoe
horticultural horticulture hose hosiery hospice hospitable hospital hospitalisation hospitalise hospitality
hospitalization hospitalize host hostage hostel hostess hostile hostility hot hotbed hotcake hotel hothead
hotshot hound hour hourglass house houseboat housebound housebreak housebroke housebroken household
househusband housekeeper housekeeping housewares housewarming housewife housewives housework housings hove
hovel hovered hovering hovers how howdy however howl hub hubbub hubcap huddle hue hued huff huffier huffiest
huffy hug huge huh hulk hull hullabaloo hum human humane humanise humanism humanist humanitarian
humanitarianism humanity humanize humankind humble humblest humblings humbly humbug humdrum humid humidify
humidity humiliate humiliation humility hummingbird humor humorist humorous humour hump hunch hunchback
hundred hundredth hung hungered hungering hungers hungrier hungriest hungry hunk hunkered hunkering hunkers
hunt hunter hurdle hurdlers hurl hurrah hurricane hurriedly hurry hurt hurtle husband hush husk huskier
huskiest huskiness husky hustle hustlers hut hutch hyacinth hybrid hydrant hydraulic hydroelectric hydrogen
hydroplane hyena hygiene hygienic hygienically hymn hymnal hyped hyper hyperactive hyperactivity hyperbole
hypersensitive hypertension hyperventilate hypes hyphen hyphenate hyphenation hyping hypnosis hypnotic
hypnotise hypnotism hypnotist hypnotize hypochondria hypochondriac hypocrisy hypocrite hypocritical hypodermic
hypotenuse hypothermia hypotheses hypothesis hypothesise hypothesize hypothetical hysterectomy hysteria
hysteric hysterical ice iceberg icebox icebreaker iced icicle icier iciest icing ickier ickiest icon icy id
idea ideal idealise idealism idealist idealistic idealize identical identifiable identification identifier
identify identity ideological ideology idiocy idiom idiomatic idiosyncrasy idiosyncratic idiot idiotic
idiotically idle idlest idly idol idolatrous idolatry idolise idolize idyllic if iffier iffiest ifs igloo
ignite ignition ignorance ignorant ignore iguana ilk ill illegal illegible illegibly illegitimacy illegitimate
illicit illiteracy illiterate illnesses illogical illuminate illumination illusion illusory illustrate
illustration illustrative illustrator illustrious image imagery imaginable imaginary imagination imaginative
imagine imbalance imbecile imbibe imbue imitate imitation imitative imitator immaculate immaterial immature
immaturity immeasurable immeasurably immediacy immediate immense immensity immerse immersion immigrant
immigrate immigration imminent immobile immobilise immobility immobilize immoral immorality immortal
immortalise immortality immortalize immovable immune immunisation immunise immunity immunization immunize
immutable imp impact impair impairments impale impart impartial impartiality impassable impasse impassioned
impassive impatience impatient impeach impeachments impeccable impeccably impedance impede impediment impel
impend impenetrable imperative imperceptible imperceptibly imperfect imperfection imperial imperialism
imperialist imperil impersonal impersonate impersonation impersonator impertinence impertinent impervious
impetuous impetus impinge impish implacable implant implausible implement implementation implicate implication
implicit implied implies implode implore implying impolite import importance important importation importers
impose imposition impossibility impossible impossibly impostor impotence impotent impound impoverish
impractical imprecise impregnable impregnate impress impression impressionistic impressive imprint imprison
imprisonments improbability improbable improbably impromptu improper impropriety improve improvements
improvisation improvise impudence impudent impulse impulsive impunity impure impurest impurity in inability
inaccessibility inaccessible inaccuracy inaccurate inaction inactive inactivity inadequacy inadequate
inadmissible inadvertent inadvisable inalienable inane inanest inanimate inapplicable inappropriate
inarticulate inasmuch inattention inattentive inaudible inaudibly inaugural inaugurate inauguration
inauspicious inborn inbred inbreed inbuilt incalculable incandescence incandescent incantation incapable
incapacitate incapacity incarcerate incarceration incarnate incarnation incendiary incense incentive inception
incessant incest incestuous inch incidence incident incidental incinerate incineration incinerator incision
incisive incisor incite incitements inclination incline include inclusion inclusive incognito incoherence
incoherent income incomparable incompatibility incompatible incompatibly incompetence incompetent incomplete
incomprehensible inconceivable inconclusive incongruity incongruous inconsequential inconsiderable
inconsiderate inconsistency inconsistent inconsolable inconspicuous incontinence incontinent inconvenience
inconvenient incorporate incorporation incorrect incorrigible increase increasingly incredible incredibly
incredulity incredulous increment incremental incriminate incrimination incubate incubation incubator
incumbent incur incurables incurably indebted indecency indecent indecision indecisive indeed indefensible
indefinable indefinably indefinite indelible indelibly indelicate indemnify indemnity indent indentation
independence independent indescribable indescribably indestructible indeterminate index indicate indication
indicative indicator indices indict indictments indifference indifferent indigenous indigent indigestible
indigestion indignant indignation indignity indigo indirect indirection indiscreet indiscretion indiscriminate
indispensable indisposed indisputable indistinct indistinguishable individual individualism individualist
individualistic individuality indivisible indoctrinate indoctrination indolence indolent indomitable indoor
induce inducements induct induction indulge indulgence indulgent industrial industrialisation industrialise
industrialist industrialization industrialize industrious industry inebriate inebriation inedible ineffective
ineffectual inefficiency inefficient inelegant ineligibility ineligible inept ineptitude inequality inequity
inert inertia inertial inescapable inessential inevitability inevitable inevitably inexact inexcusable
inexhaustible inexorable inexorably inexpensive inexperience inexplicable inexplicably inextricably
infallibility infallible infamous infamy infancy infant infantile infantry infatuate infatuation infeasible
infect infection infectious infelicity infer inference inferior inferiority inferno infertile infertility
infest infestation infidel infidelity infield infielders infiltrate infiltration infiltrator infinite
infinitesimal infinitive infinity infirm infirmary infirmity infix inflame inflammable inflammation
inflammatory inflatable inflate inflation inflationary inflection inflexibility inflexible inflexibly
inflexion inflict infliction influence influential influenza influx info infomercial inform informal
informality informant information informational informative informers infraction infrared infrastructure
infrequent infringe infringements infuriate infuriatingly infuse infusion ingenious ingenuity ingest ingrain
ingratiate ingratitude ingredient inhabit inhabitant inhalation inhale inhalers inherent inherit inheritance
inhibit inhibition inhospitable inhuman inhumane inhumanity initial initialisation initialise initialization
initialize initiate initiation initiative initiator inject injection injunction injure injurious injury
injustice ink inkier inkiest inkling inky inlaid inland inlay inlet inmate inn innards innate innermost
innings innkeeper innocence innocent innocuous innovate innovation innovative innovator innuendo innumerable
inoculate inoculation inoffensive inoperative inopportune inordinate inorganic inpatient input inquest inquire
inquiry inquisition inquisitive inroad ins insane insanest insanity insatiable inscribe inscription
inscrutable insect insecticide insecure insecurity insemination insensitive insensitivity inseparable insert
insertion inside insiders insidious insight insignia insignificance insignificant insincere insincerity
insinuate insinuation insipid insist insistence insistent insofar insolence insolent insoluble insolvency
insolvent insomnia insomniac inspect inspection inspector inspiration inspirational inspire instability
install installation installments instalment instance instant instantaneous instead instep instigate
instigation instil instill instinct instinctive institute institution institutional institutionalise
institutionalize instruct instruction instructive instructor instrument instrumental insubordinate
insubordination insubstantial insufferable insufficiency insufficient insular insularity insulate insulation
insulator insulin insult insurance insure insureds insurers insurgency insurgent insurmountable insurrection
intact intake intangible integer integral integrate integration integrity intellect intellectual intelligence
intelligent intelligible intelligibly intend intendeds intense intensest intensifier intensify intensity
intensive intent intention intentional inter interact interaction interactive intercede intercept interception
interchange interchangeably intercom interconnect intercontinental intercourse interdependence interdependent
interested interesting interests interface interfere interference interim interior interject interjection
interlock interloper interlude intermarriage intermarry intermediary intermediate interments interminable
interminably intermingle intermission intermittent intern internal international internet internist internship
interpersonal interplanetary interplay interpolation interpose interpret interpretation interpreters
interracial interrelate interrogate interrogation interrogator interrupt interruption intersect intersection
intersperse interstate interstellar intertwine interval intervene intervention interview interviewers
interweave interwove interwoven intestate intestinal intestine intimacy intimate intimation intimidate
intimidation into intolerable intolerably intolerance intolerant intonation intoxicate intoxication
intractable intramural intransitive intravenous intrepid intricacy intricate intrigue intrinsic intrinsically
introduce introduction introductory introspective introvert intrude intruders intrusion intrusive intuition
intuitive inundate inundation invade invaders invalid invalidate invaluable invariable invariably invariant
invasion invasive invective invent invention inventive inventor inventory inverse inversion invert
invertebrate invest investigate investigation investigative investigator investments investor inveterate
invigorate invincible invisibility invisible invisibly invitation invite invocation invoice invoke involuntary
involve involvements invulnerable inward iodine ion iota irascible irate ire iridescence iridescent irises irk
iron ironic ironically irony irradiate irrational irrationality irreconcilable irrefutable irregular
irregularity irrelevance irrelevant irreparable irreparably irreplaceable irrepressible irreproachable
irresistible irresistibly irrespective irresponsibility irresponsible irresponsibly irretrievable
irretrievably irreverence irreverent irreversible irrevocable irrevocably irrigate irrigation irritability
irritable irritably irritant irritate irritation is island islanders isle isolate isolation issue isthmus it
italic italicise italicize itch itchier itchiest itchiness itchy item itemise itemize iterate iteration
iterative itinerant itinerary its itself ivies ivory jab jabbered jabbering jabbers jackal jackass jackdaw
jacked jacket jackhammer jacking jackknife jackknives jackpot jacks jaded jades jading jagged jaguar jail
jailers jalopy jam jamb jamboree jangle janitor jar jargon jarred jaundice jaunt jauntier jauntiest jaunty
javelin jaw jawbone jays jaywalk jaywalkers jazz jazzier jazziest jazzy jealous jealousy jeans jeer jell jelly
jellyfish jeopardise jeopardize jeopardy jerk jerkier jerkiest jerky jersey jest jesters jet jettison jetty
jewel jewelers jewellers jewellery jewelry jibe jiffy jig jiggered jiggering jiggers jiggle jigsaw jilt jingle
jinx jitterier jitteriest jitters jittery jived jives jiving job joblessness jockey jocks jockstrap jocular
jocularity jog joggers join joint joke jokers jollier jolliest jolly jolt jostle jot journal journalism
journalist journey jovial jowls joy joyfuller joyfullest joyfully joyfulness joyous joyridden joyride
joyriders joyrode joystick jubilant jubilation jubilee judge judgemental judgements judgment judgmental
judicial judiciary judicious judo jug juggernaut juggle jugglers jugular juice juicier juiciest juicy jukebox
jumble jumbo jump jumpers jumpier jumpiest jumpsuit jumpy junction juncture jungle junior juniper junk junket
junkie junkyard junta jurisdiction juror jury just justice justifiable justifiably justification justify jut
jute juvenile juxtapose juxtaposition kaleidoscope kangaroo kaput karat karate karma kayak keel keeling keen
keep keepers keepsake keg kelp kennel kept kerb kerchief kernel kerosene ketchup kettle key keyboard keyhole
keynote keystone keystroke keyword khaki kick kickback kickoff kid kiddie kiddo kidnap kidnappers kidnappings
kidney kill killers killings kiln kilo kilobyte kilogram kilometer kilometre kilowatt kilt kimono kin kind
kinda kindergarten kindergarteners kindergartner kindhearted kindle kindlier kindliest kindnesses kindred
kinfolk king kingdom kingfisher kingpin kink kinkier kinkiest kinky kinship kiosk kipper kiss kit kitchen
kitchenette kite kitten kitties kiwi kleptomaniac klutz klutzier klutziest klutzy knack knapsack knead knee
kneecap kneel knelt knew knickers knickknack knife knight knighthood knit knives knob knobbier knobbiest
knobby knock knockers knockout knoll knot knottier knottiest knotty know knowingly knowings knowledge
knowledgeably known knuckle koala kosher kowtow kudos lab label labor laboratory laborers laborious labour
labourers labyrinth lace lacerate laceration lacier laciest lack lackluster lacklustre lacquer lacrosse lacy
lad laddered laddering ladders lade laden ladle lady ladybug ladylike lag laggard lagoon laid lain lair lake
lamb lambda lame lament lamentation lamest laminate lamp lampoon lampshade lance lancing land landfill
landings landlady landlocked landlord landmark landowner landscape landslid landslide lane language languid
languish languor languorous lankier lankiest lanky lantern lap lapel lapse laptop larceny lard large largest
lark larva larvae larynges laryngitis larynx lascivious laser lash lass lasso last latch late latent lateral
latest latex lath lathe lathered lathering lathers latitude latrine latter lattice laud laugh laughingstock
laughter launch launchers launder laundry laureate laurels lava lavatory lavender lavish law lawlessness
lawmaker lawn lawsuit lawyer lax laxative laxity lay layaway layered layering layers layman laymen layoff
layout layover lazier laziest laziness lazy leach lead leaden leaders leadership leaf leafier leafiest leaflet
leafy league leak leakage leakier leakiest leaky lean leanings leap leapfrog leapt learn learnt lease leash
least leather leathery leave lecherous lectern lecture lecturers led ledge ledgers leech leek leer leerier
leeriest leery leeway left leftmost leftover leg legacy legal legalise legalistic legality legalize legend
legendary leggier leggiest leggings leggy legibility legible legibly legion legislate legislation legislative
legislator legislature legit legitimacy legitimate legume leisure lemme lemon lemonade lend lenders length
lengthen lengthier lengthiest lengthwise lengthy leniency lenient lens lent lentil leopard leotard leper
leprosy leprous lesbian lesbianism lesion less lessen lesson lest let letdown lethal lethargic lethargy
lettered letterhead lettering letters lettuce letup leukaemia leukemia levee level levelheaded lever leverage
levitate levitation levity levy lewd lexical lexicon liability liable liaise liaison liar libel libellous
libelous liberal liberalisation liberalise liberalism liberalization liberalize liberate liberation
libertarian liberty libido librarian library libretto lice licence license lichen lick lickings licorice lid
lie lied liens lieu lieutenant life lifeboat lifeforms lifeguard lifelike lifeline lifelong lifesaver lifespan
lifestyle lifetime lift liftoff ligament ligature light lighten lighters lighthearted lighthouse lightning
lightweight likable like likelier likeliest likelihood liken likenesses likest likewise lilac lilies lilt limb
limbered limbering limbers limbo lime limelight limerick limestone limit limitation limitings limos limousine
limp linchpin line lineage linear linefeed linen liners lineup linger lingerie lingo linguist linguistic
liniment linings link linkage linoleum lint lion lioness lip lipstick liquefy liqueur liquid liquidate
liquidation liquor liquorice lisp list listen listeners listings listlessly lit litany literacy literal
literary literate literature liters lithe lithest lithium litigate litigation litre litterbug littered
littering litters little littlest liturgical liturgy livable live livelier liveliest livelihood liveliness
liven livers livest livestock livid livings lizard llama llamas load loaf loafers loam loan loath loathe
loathings loathsome loaves lob lobby lobbyist lobe lobotomy lobster local locale localise locality localize
locate location lock lockers locket locksmith locomotion locomotive locust lodge lodgers lodgings loft loftier
loftiest loftiness lofty log logarithm logarithmic logbook logic logical logician logistical logistics logjam
logo loin loincloth loiter loiterers loll lollipop lone lonelier loneliest loneliness loners lonesome long
longevity longhand longingly longings longish longitude longitudinal longshoreman longshoremen longtime look
lookalike lookout loom loon loonie looniest loony loop loophole loose loosen loosest loot looters lop lope
lopes lopsided lord lore lorry lose losers loss lost lot lotion lottery lotus loud loudmouth loudspeaker
lounge louse lousier lousiest lousy lovable love lovelier lovelies loveliest loveliness lovers lovesick
lovingly low lowbrow lowdown lowercase lowered lowering lowers lowlier lowliest loyal loyalty lozenge
lubricant lubricate lubrication lucid lucidity luck luckier luckiest lucky lucrative ludicrous lug luggage
lugubrious lukewarm lull lullaby lumber lumberjack lumberyard luminary luminous lump lumpier lumpiest lumpy
lunacy lunar lunatic lunch lunchbox luncheon lunchtime lung lunge lupin lupine lurch lure lurid lurk luscious
lush lust lustier lustiest lustre lustrous lusty lute luxuriant luxuriate luxurious luxury lye lying lymph
lymphatic lynch lynchings lyre lyric lyrical lyricist ma macabre macaroni mace machete machine machinery
machinist macho mackerel macro macrocosm macroscopic mad madam madame madcap madden maddeningly made madhouse
madman madmen maelstrom magazine magenta maggot magic magical magician magistrate magnanimity magnanimous
magnate magnesium magnet magnetic magnetise magnetism magnetize magnification magnificence magnificent magnify
magnitude magnolia magnum magpie mahogany maid maiden mail mailbox mailings mailman mailmen maim main
mainframe mainland mainline mainstay mainstream maintain maintainability maintainers maintenance maize
majestic majestically majesty major majority make makers makeshift makeup maladjusted malady malaise malaria
male malevolence malevolent malformed malfunction malice malicious malign malignancy malignant mall mallard
malleable mallet malnourished malnutrition malpractice malt maltreat mama mamma mammal mammalian mammoth man
manacle manage managerial managers mandarin mandate mandatory mandible mandolin mane maneuver mange mangers
mangier mangiest mangle mango mangrove mangy manhandle manhole manhood manhunt mania maniac maniacal manic
manicure manicurist manifest manifestation manifesto manifold manipulate manipulation manipulative mankind
manlier manliest manliness mannequin mannerism manners mannish manoeuvre manor manpower mansion manslaughter
mantel mantelpiece mantle mantra manual manufacture manufacturers manure manuscript many map maple mappings
mar marathon marble march mare mares margarine margin marginal marigold marijuana marinade marinas marinate
marine mariners marines marionette marital maritime mark markdown markedly markers market marketability
marketers marketplace markings marks marksman marksmen markup marmalade maroon marquee marriage marrieds
marrow marry marsh marshal marshier marshiest marshmallow marshy marsupial mart martial martyr martyrdom
marvel marvellous marvelous mas mascara mascot masculine masculinity mash mask masochism masochist masochistic
masonry masons masquerade massacre massage masses masseur masseuse massive mast mastered masterful mastering
masterly mastermind masterpiece masters mastery masticate masturbate masturbation mat matador match matchbook
matchbox matchmaker matchmaking matchstick mate material materialise materialism materialist materialistic
materialize maternal maternity math mathematical mathematician mathematics matinee matriarch matriarchal
matriarchy matrices matriculate matriculation matrimonial matrimony matrix matron matte mattered mattering
matters mattress matts mature maturest maturity maudlin maul mausoleum mauve maverick mawkish maxed maxes
maxim maxima maximal maximise maximize maximum maxing may maybe mayday mayhem mayonnaise mayor maze me meadow
meager meagre meal mealier mealiest mealtime mealy mean meander meaningful meaningless meanings meant meantime
meanwhile measles measlier measliest measly measurable measure measurements meat meatball meatier meatiest
meatloaf meatloaves meaty meccas mechanic mechanical mechanisation mechanise mechanism mechanization mechanize
medal medalist medallion medallist meddle meddlers meddlesome media median mediate mediation mediator medical
medicate medication medicinal medicine medieval mediocre mediocrity meditate meditation medium medley meek
meet meetinghouse meetings megabyte megalomania megalomaniac megaphone megaton melancholy melded melding melds
melee mellow melodic melodious melodrama melodramatic melody melon melt meltdown member membership membrane
memento memo memoir memorabilia memorable memorably memorandum memorial memorise memorize memory men menace
menagerie mend menial meningitis menopause menorah menstrual menstruate menstruation mental mentality menthol
mention mentor menu meow mercantile mercenary merchandise merchant merciful merciless mercury mercy mere
merest merge mergers meridian meringue merit mermaid merrier merriest merriment merry mes mesdames mesh
mesmerise mesmerize message messenger messes messier messiest messy met metabolic metabolism metal metallic
metallurgist metallurgy metamorphose metamorphosis metaphor metaphorical metaphysical metaphysics mete meteor
meteoric meteorite meteorological meteorologist meteorology metered metering meters methadone methane method
methodical methodological methodology meticulous metre metric metro metropolis metropolitan mettle mew
mezzanine miaow mice microbe microbiology microchip microcode microcomputer microcosm microfiche microfilm
micrometer micrometre microorganism microphone microprocessor microscope microscopic microsecond microwave
midair midday middle middleman middlemen midget midland midnight midriff midst midstream midsummer midterm
midway midweek midwife midwinter midwives mien miffed miffing miffs might mightier mightiest mighty migraine
migrant migrate migration migratory miked mikes miking mild mildew mile mileage miles milestone milieu
militancy militant militarism military militate militia milk milkier milkiest milkman milkmen milky mill
millennia millennium millers milligram milliliter millilitre millimeter millimetre milliner millinery million
millionaire millionth millisecond mills mime mimic mimicked mimicking mimicry mince mincemeat mind
mindbogglingly mindedness mindlessly mine minefield mineral miners mingle miniature minibus minicomputer
minimal minimalism minimalist minimise minimize minimum minion minis miniseries miniskirt minister ministerial
ministry minivan mink minnow minor minority minstrel mint mintier mintiest minty minuet minus minuscule minute
minutest miracle miraculous mirage mire mirror mirth misadventure misapprehension misappropriate
misappropriation misbehave misbehavior misbehaviour miscalculate miscalculation miscarriage miscarry
miscellaneous miscellany mischief mischievous misconception misconduct misconstrue misdeed misdemeanor
misdemeanour misdirect misdirection miser miserably misery misfit misfortune misgiving misguide mishap
misinform misinformation misinterpret misinterpretation misjudge misjudgements misjudgment mislaid mislay
mislead misled mismanage mismatch misnomer misogynist misogyny misplace misprint mispronounce mispronunciation
misquote misread misreadings misrepresent misrepresentation miss misshapen missile mission missionary missive
misspell misspellings misspend misspent misstep mist mistake mistaken misters mistier mistiest mistletoe
mistook mistreat mistress mistrial mistrust misty mistype misunderstand misunderstandings misunderstood misuse
mite mitigate mitigation mitt mitten mix mixers mixture mnemonic moan moat mob mobile mobilisation mobilise
mobility mobilization mobilize moccasin mock mockery mockingbird mod modal mode model modelings modellings
modem moderate moderation moderator modern modernisation modernise modernity modernization modernize modestly
modesty modicum modification modifier modify modular modulate modulation module mohair moist moisten moisture
moisturiser moisturizer molar molasses mold moldier moldiest moldings moldy mole molecular molecule molest
molestation molesters mollify mollusc mollusk molt molten mom moment momentary momentous momentum mommy
monarch monarchy monastery monastic monetarism monetary money mongoose mongrel monies moniker monitor monk
monkey monochrome monogamous monogamy monogram monolingual monolith monolithic monologue mononucleosis
monopolisation monopolise monopolization monopolize monopoly monorail monosyllable monotone monotonically
monotonous monotony monsoon monster monstrosity monstrous montage month monthlies monument monumental moo
mooch mood moodier moodiest moodiness moody moon moonbeam moonlight moonlit moor moorings moose moot mop mope
mopeds moral morale moralist moralistic morality morass moratorium morbid more moreover morgue morn mornings
moron moronic morose morphine morphology morsel mortal mortality mortar mortarboard mortgage mortician
mortification mortify mortuary mosaic mosque mosquito moss mossier mossiest mossy most motel moth mothball
motherboard mothered motherfucker motherhood mothering motherly mothers motif motion motivate motivation
motive motley motlier motliest motor motorbike motorboat motorcade motorcycle motorcyclist motorise motorist
motorize motormouth motorway mottle motto mould mouldier mouldiest mouldings mouldy moult mound mount mountain
mountaineer mountainous mountainside mountings mourn mourners mournfully mouse mousier mousiest mousse
moustache mousy mouth mouthfuls mouthpiece mouthwash movable move movements movers movie mow mowers ms mu much
muck mucous mucus mud muddier muddiest muddle muddy mudslide mudslinging muff muffin muffle mufflers mug
muggers muggier muggiest mugginess muggings muggy mulatto mulch mule mull multi multicultural multilateral
multimedia multimillionaire multinational multiple multiplex multiplication multiplicative multiplicity
multiply multiprocessing multitasking multitude mum mumble mummify mummy mumps munch munchies mundane
municipal municipality munition mural murder murderers murderous murkier murkiest murky murmur muscle muscular
muse museum mush mushier mushiest mushroom mushy music musical musician musings musk musket muss mussel must
mustache mustang mustard mustered mustering musters mustier mustiest musty mutability mutable mutant mutate
mutation mute mutest mutilate mutilation mutinous mutiny mutt muttered muttering mutters mutton mutual muzzle
my myopic myriad mys myself mysterious mystery mystic mystical mysticism mystify mystique myth mythical
mythological mythology nab nag nail nailbrush naive naivest naivete naivety naked name namesake nanny nap
napalm nape napkin nappier nappiest nappy narcissism narcissist narcissistic narcotic narcs narrate narration
narrative narrator narrow nasal nastier nastiest nastiness nasty natal nation national nationalisation
nationalise nationalism nationalist nationalistic nationality nationalization nationalize nationwide native
nativity nattier nattiest natty natural naturalisation naturalise naturalist naturalization naturalize nature
naught naughtier naughtiest naughtiness naughty nausea nauseate nauseous nautical naval navel navigable
navigate navigation navigational navigator navy nay near nearby nearsighted neat nebula nebulae nebulous
necessary necessitate necessity neck neckerchief necklace neckline necktie necrophilia nectar nectarine nee
need needier neediest needle needlessly needlework needy negate negation negative neglect negligee negligence
negligent negligible negotiable negotiate negotiation negotiator neigh neighbor neighborhood neighborliness
neighbour neighbourhood neighbourliness neither neon neophyte nephew nepotism nerdier nerdiest nerds nerdy
nerve nervous nest nestle net nether nettle network neural neurological neurologist neurology neuron neuroses
neurosis neurotic neuter neutral neutralisation neutralise neutrality neutralization neutralize neutron never
nevertheless new newbie newborn newcomer newfangled newlywed newsagents newscast newscasters newsier newsiest
newsletter newspaper newsprint newsstand newsworthy newsy newt next nibble nice nicest nicety niche nick
nickel nickname nicotine niece niftier niftiest nifty nigger niggle nigh night nightclub nightfall nightgown
nightie nightingale nightlife nightmare nightmarish nighttime nil nimble nimblest nimbly nincompoop nine
nineteen nineteenth ninetieth ninety ninny ninth nip nippier nippiest nipple nippy nit nitrate nitrogen nitwit
no nobility noble nobleman noblemen noblest noblewoman noblewomen nobly nobody nocturnal nod node noes noise
noiselessly noisier noisiest noisiness noisy nomad nomadic nomenclature nominal nominate nomination nominative
nominee non nonchalance nonchalant noncommittal nonconformist nondairy nondenominational nondescript none
nonentity nonetheless nonevent nonexistent nonfat nonfiction nonflammable nonintervention nonpartisan nonplus
nonprofit nonproliferation nonrefundable nonrenewable nonresident nonsense nonsensical nonsmoker nonsmoking
nonstandard nonstick nonstop nontrivial nonverbal nonviolence nonviolent noodle nook noon noose nor norm
normal normalcy normalisation normalise normality normalization normalize north northbound northeast
northeasterly northeastern northeastward northerly northern northerners northernmost northward northwest
northwesterly northwestern northwestward nose nosebleed nosedive nosier nosiest nostalgia nostalgic
nostalgically nostril nosy not notables notably notation notch note notebook noteworthy nothing notice
noticeably noticeboard notification notify notion notional notoriety notorious notwithstanding nougat nought
noun nourish nova novel novelist novella novelty novice now nowadays nowhere noxious nozzle nuance nuclear
nuclei nucleus nude nudest nudge nudist nudity nugget nuisance nuked nukes nuking null nullify numb numbered
numbering numbers numeral numerate numerator numeric numerical numerous nun nuptial nurse nursemaid nursery
nurture nut nutcracker nutmeg nutrient nutriment nutrition nutritional nutritious nutshell nuttier nuttiest
nutty nuzzle nylon nymph nymphomania nymphomaniac oaf oak oar oases oasis oath oatmeal obedience obedient
obelisk obese obesity obey obfuscation obituary object objection objective objectivity objector obligate
obligation obligatory oblige obligingly oblique obliterate obliteration oblivion oblivious oblong obnoxious
oboe obscene obscenest obscenity obscure obscurest obscurity observable observance observant observation
observatory observe observers obsess obsession obsessive obsolescence obsolescent obsolete obstacle
obstetrician obstetrics obstinacy obstinate obstruct obstruction obstructive obtain obtrusive obtuse obtusest
obvious occasion occasional occult occupancy occupant occupation occupational occupy occur occurrence ocean
oceanic oceanography octagon octagonal octal octave octopus ocular odd oddity ode odious odometer odor odour
odyssey oesophagi oesophagus oestrogen of off offbeat offence offend offenders offense offensive offered
offering offers offhand office officers official officiate officious offings offload offset offshoot offshore
offspring offstage often ogle ogre oh ohm ohs oil oilfield oilier oiliest oily oinked oinking oinks ointment
okay okra old olden oldie olfactory olive ombudsman ombudsmen omega omelet omelette omen ominous omission omit
omnibus omnipotence omnipotent omnipresent omniscience omniscient on once oncoming one onerous oneself onetime
ongoing onion onlooker only onomatopoeia onrush onset onslaught onto onus onward oodles ooze opals opaque
opaquest open openers openings opera operable operand operate operatic operation operational operative
operator ophthalmologist ophthalmology opinion opinionated opium opossum opponent opportune opportunism
opportunist opportunistic opportunity oppose opposite opposition oppress oppression oppressive oppressor opt
optic optical optician optima optimal optimisation optimise optimism optimist optimistic optimistically
optimization optimize optimum option optional optometrist optometry opulence opulent opus or oracle oral
orange orangutan oration orator oratory orbit orbital orchard orchestra orchestral orchestrate orchestration
orchid ordain ordeal order orderlies ordinal ordinance ordinary ordination ore organ organic organically
organisation organisational organise organisers organism organist organization organizational organize
organizers orgasm orgy orient oriental orientate orientation orifice origin original originality originate
originator oriole ornament ornamental ornate ornithologist ornithology orphan orphanage orthodontics
orthodontist orthodox orthodoxy orthogonal orthogonality orthography orthopaedics orthopedics oscillate
oscillation oscilloscope osmosis ostensible ostensibly ostentation ostentatious ostracise ostracism ostracize
ostrich other otherwise otter ouch ought ounce our ourselves oust ousters out outage outback outbid outbound
outbreak outburst outcast outclass outcome outcrop outcroppings outcry outdated outdid outdistance outdo
outdone outdoor outermost outfield outfielders outfit outgoing outgrew outgrow outgrown outgrowth outhouse
outings outlaid outlandish outlast outlaw outlay outlet outline outlive outlook outlying outmaneuver
outmanoeuvre outmoded outnumber outpatient outperform outplacement outpost outpouring output outrage
outrageous outran outreach outright outrun outset outshine outshone outside outsiders outskirt outsmart
outsource outspoken outstanding outstation outstretch outstrip outward outweigh outwit ova oval ovarian ovary
ovation oven over overall overate overbear overblown overboard overbore overborne overburden overcame overcast
overcharge overcoat overcome overcompensate overcompensation overcrowd overdid overdo overdone overdose
overdraft overdraw overdrawn overdrew overdue overeat overeaten overestimate overextend overflow overgrew
overgrow overgrown overhand overhang overhaul overhead overhear overheard overheat overhung overjoy overkill
overlaid overlain overland overlap overlay overlie overload overlong overlook overlying overnight overpass
overpopulate overpopulation overpower overprice overprint overran overrate overreact overridden override
overrode overrule overrun oversampling oversaw overseas oversee overseen overseers overshadow overshoot
overshot oversight oversimplification oversimplify oversize oversleep overslept overstate overstep overt
overtake overtaken overthrew overthrow overthrown overtime overtone overtook overture overturn overuse
overview overweight overwhelm overwhelmingly overwork overwrite overwritten overwrought ovum owe owed owing
owl own owners ownership ox oxen oxidation oxide oxidise oxidize oxygen oyster ozone pa pace pacemaker
pacesetter pacific pacifier pacifism pacifist pacify pack package packers packet pact pad paddle paddock paddy
padlock padre paediatrician paediatrics pagan page pageant pageantry pagers pagination pagoda paid pail pain
painfuller painfullest painfully painkiller painlessly painstaking paint paintbrush painters paintings pair
pajamas pal palace palaeontologist palaeontology palatable palate palatial pale paleontologist paleontology
palette pall pallbearer pallid pallor palm palomino palpable palpably paltrier paltriest paltry pamper
pamphlet pan panacea panache pancake pancreas pancreatic panda pandemonium pander pane panel panelist
panellings panellist pang panhandle panhandlers panic panicked panicking panicky panorama panoramic pansy pant
pantheism panther pantie pantomime pantry pantyhose pap papa papacy papal papaya paperback paperboy papered
papergirl papering papers paperweight paperwork paprika papyri papyrus par parables parachute parade paradigm
paradise paradox paradoxical paraffin paragon paragraph parakeet paralegal parallel paralyse paralysis
paralytic paralyze paramedic parameter paramilitary paramount paranoia paranoid paraphernalia paraphrase
paraplegic parasite parasitic parasol paratrooper parcel parch parchments pardon pare parent parentage
parental parentheses parenthesis parenthetical parenthood parish parishioner parity park parka parkway
parliament parliamentary parlor parlour parochial parody parole parquet parrot parse parsec parsley parsnip
parson parsonage part partake partaken partial partiality participant participate participation participle
particle particular partings partisan partition partner partnership partook partridge partway party pas
passable passage passageway passbook passe passenger passerby passersby passion passionate passive passport
password past pasta paste pastel pasteurisation pasteurise pasteurization pasteurize pastiche pastier pastiest
pastime pastor pastoral pastry pasture pasty pat patch patchier patchiest patchwork patchy pate patent
paternal paternalism paternalistic paternity path pathetic pathetically pathological pathologist pathology
pathos pathway patience patient patio patriarch patriarchal patriarchy patricide patrimony patriot patriotic
patriotically patriotism patrol patrolman patrolmen patrolwoman patrolwomen patron patronage patronise
patronisingly patronize patronizingly pattered pattering pattern patters patties paucity paunch paunchier
paunchiest paunchy pauper pause pave pavements pavilion paw pawn pawnbroker pay paycheck payday payee payers
payload payments payoff payroll pea peace peaceably peacefully peacefulness peacekeeping peacemaker peacetime
peach peacock peak peal peanut pear pearled pearling pearls peasant peat pebble pecan peck peculiar
peculiarity pedagogical pedagogy pedal pedant pedantic pedantically pedantry peddle peddlers pedestal
pedestrian pediatrician pediatrics pedigree pedlar peeing peek peekaboo peel peep peephole peer peeve peevish
peg pejorative pelican pellet pelt pelvic pelvis pen penal penalise penalize penalty penance pence penchant
pencil pencillings pendant pended pending pends pendulum penetrate penetration penguin penicillin peninsula
penis penitence penitent penitentiary penknife penknives penmanship pennant penniless penny pension pensioners
pensive pentagon pentagonal penthouse penultimate peon peony people pep peppered peppering peppermint
pepperoni peppers peppier peppiest peppy per perceive percent percentage percentile perceptible perceptibly
perception perceptive perch perchance percolate percolation percolator percussion peremptory perennial perfect
perfection perfectionist perforate perforation perform performance performers perfume perfunctory perhaps
peril perilous perimeter period periodic periodical peripheral periphery periscope perish perishables perjure
perjury perk perkier perkiest perky perm permanence permanent permeate permed perming permissible permission
permissive permit perms permutation pernicious peroxide perpendicular perpetrate perpetrator perpetual
perpetuate perplex perplexity perquisite persecute persecution persecutor perseverance persevere persist
persistence persistent person persona personae personal personalise personality personalize personification
personify personnel perspective perspiration perspire persuade persuasion persuasive pert pertain pertinent
perturb perusal peruse pervade pervasive perverse perversion perversity pervert peskier peskiest pesky
pessimism pessimist pessimistic pessimistically pest pestered pestering pesters pesticide pestilence pet petal
petered petering peters petite petition petrify petrol petroleum petticoat pettier pettiest pettiness petty
petulant petunia pew pewter phalli phallic phallus phantom pharmaceutical pharmacist pharmacologist
pharmacology pharmacy phase pheasant phenomena phenomenal phenomenon philanthropic philanthropist philanthropy
philistine philosopher philosophical philosophise philosophize philosophy phlegm phlegmatic phobia phobic
phoenixes phone phonetic phonetically phoney phonics phonier phoniest phonograph phony phooey phosphate
phosphor phosphorescence phosphorescent phosphorus photo photocopier photocopy photogenic photograph
photographers photographic photography photon photosynthesis phototypesetter phrase phraseology phrasings
physic physical physician physicist physiological physiology physiotherapy physique pi pianist piano piccolo
pick pickax pickers picket pickier pickiest pickle pickpocket pickup picky picnic picnicked picnicking
pictorial picture picturesque piddle pidgin pie piece piecemeal piecework pier pierce piercings piety pig
pigeon pigeonhole piggier piggiest piggish piggy piggyback pigheaded piglet pigmentation pigments pigpen
pigsty pigtail pike pile pileup pilfer pilgrim pilgrimage pilings pill pillage pillar pillow pillowcase pilot
pimped pimping pimple pimplier pimpliest pimply pimps pin pincer pinch pincushion pine pineapple pinged
pinging pings pinion pink pinkies pinnacle pinpoint pinprick pinstripe pint pinup pioneer pious pipe pipeline
pipsqueak piquancy piquant pique piracy piranha pirate pirouette pis pisses pistachio pistol piston pit pitch
pitchers pitchfork piteous pitfall pithier pithiest pithy pitiful pitiless pittance pity pivot pivotal pixel
pixie pizza pizzazz placard placate place placebo placenta placid plagiarise plagiarism plagiarist plagiarize
plague plaice plaid plain plainclothes plaintiff plaintive plan planar plane planet planetarium planetary
plank plankton planners plannings plant plantain plantation planters plantings plaque plasma plaster plastic
plate plateau platefuls platform platinum platitude platonic platoon platter plausibility plausible plausibly
play playback playboy players playfully playfulness playground playhouse playmate playoff playpen playroom
plaything playwright plaza plea plead pleasant pleasantry please pleasings pleasurable pleasure pleat pledge
plenary plentiful plenty plethora pliable pliant plied pliers plies plight plod ploddings plop plot plotters
plough plow ploy pluck pluckier pluckiest plucky plug plum plumage plumb plumbers plume plummet plump plunder
plunge plungers plunk plural plurality plus plush plutocracy plutonium ply plywood pneumatic pneumonia poach
poachers pocket pocketbook pocketfuls pocketknife pocketknives pockmark pod podiatrist podiatry podium poem
poet poetic poetical poetry pogrom poignancy poignant poinsettia point pointedly pointers pointier pointiest
pointlessly pointlessness pointy poise poison poisonings poisonous poke pokers pokey pokier pokiest poky polar
polarisation polarise polarity polarization polarize pole polemic polemical police policeman policemen
policewoman policewomen policy polio polish polite politest political politician politicise politicize
politics polka poll pollen pollinate pollination pollster pollutant pollute pollution polo polyester
polygamist polygamous polygamy polygon polygraph polymer polynomial polyp polytechnic pomegranate pomp pompom
pomposity pompous poncho pond pondered pondering ponderous ponders pontiff pontifical pontoon pony ponytail
pooch poodle pool poop poor pop popcorn pope poplar poppies populace popular popularise popularity popularize
populate population populous porcelain porch porcupine pore pork pornographer pornographic pornography porous
porpoise porridge port portability portables portal portend portent porter portfolio porthole portico portion
portlier portliest portrait portray portrayal pose posher poshest position positional positive positivism
posse possess possession possessive possessor possibility possible possibly possum post postage postal postbox
postcard postcode postdate postdoc postdoctoral posterior posterity posters postgraduate posthumous postman
postmark postmaster postmen postmortem postpone postponements postscript postulate posture postwar posy pot
potassium potato potbelly potency potent potential pothole potion potluck potpourri pottered pottering potters
pottery pottier pottiest potty pouch poultry pounce pound pour pout poverty powder powdery power powerboat
powerfully powerhouse powerlessness powwow practicable practical practicality practice practise practitioner
pragmatic pragmatism pragmatist prairie praise praiseworthy pram prance prank prankster prattle prawn pray
prayers preach preachers preamble precarious precaution precautionary precede precedence precedent precept
precinct precious precipice precipitate precipitation precipitous precis precise precision preclude precocious
preconceive preconception precondition precursor predate predator predatory predecessor predefined
predestination predestine predetermine predicament predicate predict predictably prediction predictor
predilection predispose predisposition predominance predominant predominate preeminence preeminent preempt
preemptive preen preexist prefab prefabricate preface prefect prefer preferably preference preferential prefix
pregnancy pregnant prehistoric prehistory prejudge prejudice prejudicial preliminary prelude premarital
premature premeditate premeditation premier premiere premise premium premonition prenatal preoccupation
preoccupy prepaid preparation preparatory prepare preparedness prepay preponderance preposition prepositional
preposterous prepped preppier preppiest prepping preppy preps preregister preregistration prerequisite
prerogative presage preschool preschoolers prescribe prescription prescriptive presence present presentation
preservation preservative preserve preside presidency president presidential press pressings pressure
pressurise pressurize prestige prestigious presto presumably presume presumption presumptuous presuppose
presupposition pretence pretend pretenders pretense pretension pretentious pretext prettier prettiest pretty
pretzel prevail prevalence prevalent prevent prevention preventive preview previewers previous prewar prey
price pricey pricier priciest prick prickle pricklier prickliest pride pried pries priest priestess priesthood
prim primacy primal primary primate prime primers primeval primitive primordial primp primrose prince
princelier princeliest princess principal principality principle print printers printings printout prior
prioritise prioritize priority prise prism prison prisoners prissier prissiest prissy pristine privacy private
privatest privation privatisation privatise privatization privatize privier priviest privilege privy prize pro
probabilistic probability probable probably probation probe problem problematic procedural procedure proceed
proceedings process procession processional processor proclaim proclamation procrastinate procrastination
procreate procure prod prodigal prodigious prodigy produce producers product production productive
productivity profane profanity profess profession professional professionalism professor proffer proficiency
proficient profile profit profitability profitably profiteer profound profs profundity profuse profusion
progeny prognoses prognosis program programmable programme programmers progress progression progressive
prohibit prohibition prohibitive project projectile projection projector proletarian proletariat proliferate
proliferation prolific prologue prolong prom promenade prominence prominent promiscuity promiscuous promise
promo promontory promote promoters promotion promotional prompt promptings promulgate prone prong pronoun
pronounce pronouncements pronto pronunciation proof proofread prop propaganda propagandise propagandize
propagate propagation propel propellers propensity properer properest properly property prophecy prophesy
prophet prophetic propitious proponent proportion proportional proportionality proportionate proposal propose
proposition propositional proprietary proprietor propriety propulsion prosaic proscribe proscription prose
prosecute prosecution prosecutor proselytise proselytize prospect prospective prospector prospectus prosper
prosperity prosperous prostheses prosthesis prostitute prostitution prostrate protagonist protect protection
protective protector protege protein protest protestant protesters protocol proton prototype protract
protraction protractor protrude protrusion proud provable provably prove proven provenance proverb proverbial
provide providence provident province provincial provision provisional proviso provocation provocative provoke
provost prow prowess prowl prowlers proximity proxy prude prudence prudent prudish prune prurience prurient
pry psalm pseudo pseudonym psych psyche psychedelic psychiatric psychiatrist psychiatry psychic psycho
psychoanalyse psychoanalysis psychoanalyst psychoanalyze psychological psychologist psychology psychopath
psychopathic psychoses psychosis psychosomatic psychotherapist psychotherapy psychotic pub puberty pubescence
pubic public publication publicise publicist publicity publicize publish publishers puck puckered puckering
puckers pudding puddle pudgier pudgiest pudgy pueblo puerile puff puffier puffiest puffy pugnacious puke pull
pulley pullout pullover pulmonary pulp pulpit pulsate pulsation pulse pulverisation pulverise pulverization
pulverize puma pumice pummel pump pumpernickel pumpkin pun punch punchline punctual punctuality punctuate
punctuation puncture pundit pungent punier puniest punish punishments punitive punk punt punters puny pup
pupil puppet puppeteer puppy purchase purchasers pure puree purest purgatory purge purification purify purist
puritan puritanical purity purple purplest purport purpose purr purse pursers pursue pursuit purvey purveyor
pus push pushers pushier pushiest pushover pushy pusses pussier pussiest pussy pussycat pussyfoot put putative
putrid putt puttered puttering putters putty puzzle pygmy pyjamas pylon pyramid pyre python qua quack
quadrangle quadrant quadratic quadrilateral quadruped quadruple quadruplet quads quagmire quail quaint quake
qualification qualifier qualify qualitative quality qualm quandary quantifier quantify quantitative quantity
quantum quarantine quark quarrel quarrelsome quarry quart quarterback quartered quarterfinal quartering
quarterly quarters quartet quartz quash quaver quay queasier queasiest queasiness queasy queen queenlier
queenliest queens queer quell quench query quest question questionnaire queue quibble quiche quick quicken
quickie quicksand quiet quill quilt quinine quintessence quintessential quintet quintuplet quip quirk quirkier
quirkiest quirky quit quite quitters quiver quixotic quiz quizzes quizzical quorum quota quotable quotation
quote quotient rabbi rabbit rabble rabid rabies raccoon race racetrack racial racier raciest racism racist
rack racket racketeer racy radar radial radiance radiant radiate radiation radiator radical radii radio
radioactive radioactivity radiologist radiology radiotherapy radish radium radius radon raffle raft rafters
rag ragamuffin rage raggeder raggedest ragtag ragtime raid raiders rail railings railroad railway rain rainbow
raincoat raindrop rainfall rainier rainiest rainstorm rainwater rainy raise raisin rake rally ram ramble
ramblers rambunctious ramification ramp rampage rampant ramrod ramshackle ran ranch ranchers rancid rancor
rancorous rancour random rang range rangers rank rankings rankle ransack ransom rant rap rape rapid rapidity
rapist rapport rapprochement rapt rapture rapturous rare rarest rarity rascal rash rasp raspberry raspier
raspiest raspy raster rat rate rather ratification ratify ratings ratio ration rational rationale
rationalisation rationalise rationality rationalization rationalize rattle rattlers rattlesnake ratty raucous
raunchier raunchiest raunchy ravage rave ravel ravellings raven ravenous ravine ravings ravish raw ray rayon
raze razor razzed razzes razzing re reach react reaction reactionary reactive reactor read readability readers
readership readier readiest readiness reading readjust readjustments ready real realisation realise realism
realist realistic realistically reality realization realize reallocate realm realty ream reap reapers reappear
reappearance rear rearrange rearrangements reason reasonableness reasonably reassurance reassure reassuringly
rebate rebel rebellion rebellious rebind rebirth reborn rebound rebuff rebuild rebuilt rebuke rebut rebuttal
recalcitrance recalcitrant recall recant recap recapture recede receipt receive receivers receivership recent
receptacle reception receptionist receptive recess recession recharge recipe recipient reciprocal reciprocate
recital recitation recite reckless reckon reckonings reclaim reclamation recline recluse recognisable
recognisably recognise recognition recognizable recognizably recognize recoil recollect recollection recommend
recommendation recompense recompile reconcile reconciliation recondition reconfigure reconnaissance reconnect
reconsider reconstitute reconstruct reconstruction record recorders recordings recount recoup recourse recover
recovery recreate recreation recreational recruit recruiters rectal rectangle rectangular rectify rector
rectum recuperate recuperation recur recurrence recurrent recursion recursive recyclable recycle red redden
reddish redeem redefine redefinition redemption redesign redevelop redevelopments redhead redid redirect
redirection rediscover redistribute redistribution redneck redo redone redouble redraft redraw redress redskin
reduce reduction redundancy redundant redwood reed reeducate reeducation reef reek reel reelect reelection
reenact reenactments reentry refer referee reference referendum referral reffed reffing refill refinance
refine refinements refinery refinish reflect reflection reflective reflector reflex reflexive reform reformat
reformation reformers refraction refrain refresh refreshingly refreshments refrigerate refrigeration
refrigerator refuel refuge refugee refund refurbish refurbishments refusal refuse refutation refute regain
regal regale regalia regard regatta regenerate regeneration regent reggae regime regimen regiment regimental
region regional register registrar registration registry regress regression regret regretfully regrettable
regrettably regroup regular regularity regulate regulation regurgitate regurgitation rehab rehabilitate
rehabilitation rehash rehearsal rehearse reign reimburse reimbursements rein reincarnate reincarnation
reindeer reinforce reinforcements reinstate reinvent reissue reiterate reiteration reject rejection rejoice
rejoicings rejoin rejoinder rejuvenate rejuvenation rekindle relaid relapse relate relation relational
relationship relative relativistic relativity relax relaxation relay releasable release relegate relent
relentlessly relevance relevant reliability reliable reliably reliance reliant relic relief relieve religion
religious relinquish relish relive reload relocatable relocate relocation reluctance reluctant rely remade
remain remainder remake remark remarkably remarriage remarry remedial remedy remember remembrance remind
reminders reminisce reminiscence reminiscent remiss remission remit remittance remnant remodel remorse remote
remotest removable removal remove removers remunerate remuneration renaissance rename rend rendered rendering
renders rendezvous rendition renegade renege renew renewal renounce renovate renovation renown rent rental
renters renunciation reopen reorganisation reorganise reorganization reorganize repaid repair reparation
repatriate repatriation repay repayments repeal repeat repeatedly repel repellent repent repentance repentant
repercussion repertoire repetition repetitious repetitive rephrase replace replacements replay replenish
replete replica replicate replication reply report reportedly reporters repose repository repossess
reprehensible represent representation representative repress repression repressive reprieve reprimand reprint
reprisal reprise reprized reproach reproduce reproduction reproductive reprogram reprove reptile reptilian
republic republican repudiate repudiation repugnance repugnant repulse repulsion repulsive reputable
reputation repute reputedly request requiem require requirements requisite requisition reran reread reroute
rerun resale reschedule rescind rescue rescuers research researchers resemblance resemble resent resentments
reservation reserve reservoir reset reshuffle reside residence residency resident residential residual residue
resign resignation resilience resilient resin resist resistance resistant resistor resolute resolution resolve
resonance resonant resonate resort resound resoundingly resource resourcefulness respect respectability
respectably respectfully respective respiration respirator respiratory respite resplendent respond response
responsibility responsible responsibly responsive rest restart restate restatements restaurant restfuller
restfullest restitution restive restlessly restlessness restoration restore restrain restraint restrict
restriction restrictive restructure restructurings resubmit result resultant resume resumption resurface
resurgence resurgent resurrect resurrection resuscitate resuscitation retail retailers retain retainers retake
retaken retaliate retaliation retard retardation retch retention rethink rethought reticence reticent retina
retinue retire retiree retirements retook retort retrace retract retraction retread retreat retrial
retribution retrieval retrieve retrievers retroactive retrod retrodden retrograde retrospect retrospective
retry return returnables retype reunion reunite reuse rev revaluation revalue revamp reveal revealings revel
revelation revelers revellers revellings revelry revenge revenue reverberate reverberation revere reverence
reverent reverie reversal reverse reversible reversion revert review reviewers revile revise revision revisit
revitalisation revitalise revitalization revitalize revival revive revoke revolt revolution revolutionary
revolutionise revolutionize revolve revolvers revue revulsion reward rewind rework rewound rewrite rewritten
rewrote rhapsody rhetoric rhetorical rheumatism rhinestone rhino rhinoceros rhododendron rhubarb rhyme rhythm
rhythmic rhythmically rib ribald ribbon rice rich ricketier ricketiest rickety rickshaw ricochet rid riddance
ridden riddle ride riders ridge ridicule ridiculous rife rifest rifle rift rig right righteous rightfully
rightmost rigid rigidity rigmarole rigor rigorous rigour rile rim rind ring ringleader ringlet ringside
ringworm rink rinse riot rioters riotous rip ripe ripen riposte ripple rise risen risers risk riskier riskiest
risky risque rite ritual ritzier ritziest ritzy rival rivalry river riverbed riverfront riverside riversides
rivet roach road roadblock roadhouse roadkill roadrunner roadside roadway roadworthy roam roar roast rob
robbers robbery robe robins robot robotics robust rock rockers rocket rockier rockiest rocky rode rodent rodeo
rods roe rogue roguish role roll rollers rollerskating rollick roman romance romantic romantically romanticise
romanticize romp roof rooftop rook rookie room roomfuls roomier roomiest roommate roomy roost roosters root
rope rosary rose rosemary roses rosier rosiest roster rostrum rosy rot rotary rotate rotation rote rotisserie
rotor rotten rotund rotunda rouge rough roughage roughen roughhouse roughshod roulette round roundabout
roundup rouse rout route routine roved roves roving row rowboat rowdier rowdiest rowdiness rowdy royal royalty
rub rubberneck rubbers rubbery rubbish rubble rubdown rubella rubier rubies rubiest rubric rucksack ruckus
rudder ruddier ruddiest ruddy rude rudest rudiment rudimentary rue rued ruff ruffian ruffle rug rugby ruggeder
ruggedest ruin ruing ruinous rule rulers rulings rum rumble ruminate rummage rummy rumor rumour rump rumple
run runaround runaway rundown rune rung runners runnier runniest runny runt runway rupture rural ruse rush
rust rustic rustier rustiest rustle rustlers rustproof rusty rut ruthless rye sabbatical saber sabotage
saboteur sabre sac saccharin sack sacrament sacred sacrifice sacrificial sacrilege sacrilegious sacrosanct sad
sadden saddle sadism sadist sadistic sadistically safari safe safeguard safekeeping safest safety saffron sag
saga sage sagebrush said sail sailboard sailboat sailings sailor saint saintlier saintliest sake saki salable
salad salami salary sale salesclerk salesman salesmen salespeople salesperson saleswoman saleswomen salient
saliva salivate sallow salmon salmonella salmonellae salon saloon salsa salt saltier saltiest saltwater salty
salutation salute salvage salvation salve same sample sanatorium sanctify sanctimonious sanction sanctity
sanctuary sand sandal sandbag sandblast sandcastle sandier sandiest sandman sandmen sandpaper sandstone
sandstorm sandwich sandy sane sanest sang sanitarium sanitary sanitation sanitise sanitize sanity sank
sanserif sap sapling sapphire sarcasm sarcastic sarcastically sardine sardonic sari sash sassed sasses sassier
sassiest sassing sassy sat satanic satanism satchel satellite satin satiny satire satirical satirise satirist
satirize satisfaction satisfactory satisfy saturate saturation sauce saucepan saucers saucier sauciest saucy
sauerkraut sauna saunter sausage saute savage savagery savagest save savers savings savior saviour savor
savorier savoriest savory savour savourier savouriest savoury savvier savviest savvy saw sawdust saxes
saxophone say sayings scab scads scaffold scalar scald scale scalier scaliest scallop scalp scalpel scalpers
scaly scammed scamming scamper scams scan scandal scandalise scandalize scandalous scanners scant scantier
scantiest scanty scapegoat scar scarce scarcest scarcity scare scarecrow scarf scarier scariest scarlet
scarves scary scathing scatter scatterbrain scavenge scavengers scenario scene scenery scenic scent scepter
sceptic sceptical scepticism sceptre schedule scheme schemers schism schizophrenia schizophrenic schlep
schlock schmaltz schmaltzier schmaltziest schmaltzy schmooze schmuck scholar scholarship scholastic school
schoolboy schoolchild schoolchildren schoolgirl schoolteacher schooner science scientific scientifically
scientist scintillate scissor scoff scold scoldings scoop scoot scooters scope scorch score scoreboard
scorecard scorn scornfully scorpion scotch scoundrel scour scourge scout scowl scrabble scragglier scraggliest
scraggly scram scramble scrap scrapbook scrape scrappier scrappiest scrappy scratch scratchier scratchiest
scratchy scrawl scrawnier scrawniest scrawny scream screech screen screenplay screw screwball screwdriver
screwier screwiest screwy scribble scribe scrimp script scripture scriptwriter scroll scrooge scrounge scrub
scruff scruffier scruffiest scruffy scruple scrupulous scrutinise scrutinize scrutiny scuff scuffle sculptor
sculpture scum scurrilous scurry scuttle scythe sea seafaring seafood seal seam seaman seamen seamstress
seaport sear search searchlight seashell seashore seasick seaside season seasonal seasonings seat seaweed
secede secession seclude seclusion second secondary secondhand secrecy secret secretarial secretary secrete
secretion secretive sect section sector secular secure securest security sedan sedate sedatest sedation
sedative sedentary sediment sedimentary seduce seduction seductive see seed seedier seediest seedling seedy
seek seem seemingly seen seep seepage seer seesaw seethe segment segmentation segregate segregation seize
seizure seldom select selection selective selector self selfish sell sellers sellout selves semantic
semantically semblance semen semester semicircle semicolon semiconductor semifinal semifinalist seminal
seminar seminary semiprecious senate senator senatorial send senile senility senior seniority sensation
sensational sensationalism sense sensibility sensible sensibly sensitive sensitivity sensor sensory sensual
sensuality sensuous sent sentence sentience sentient sentiment sentimental sentimentality sentry separable
separate separation separator sepulcher sepulchre sequel sequence sequential sequin sequoia serenade serene
serenest serenity sergeant serial series serious sermon serpent serrated serum servant serve servers service
serviceman servicemen servicewoman servicewomen serviette servile servings servitude session set setback
settable setters settings settle settlements settlers setup seven seventeen seventeenth seventh seventieth
seventy sever several severance severe severity sew sewage sewers sewn sex sexier sexiest sexism sexist sexual
sexuality sexy shabbier shabbiest shabby shack shackle shade shadier shadiest shadings shadow shadowier
shadowiest shadowy shady shaft shaggier shaggiest shaggy shake shakedown shaken shakeup shakier shakiest shaky
shall shallow sham shamble shame shamefully shamelessly shampoo shamrock shanty shantytown shape shapelier
shapeliest share shareholder shark sharp sharpen sharpeners shatter shave shaven shavers shawl she sheaf shear
sheath sheathe sheave shed sheen sheep sheepish sheered sheerer sheerest sheering sheers sheet sheikh shelf
shell shellfish shelter shelve shenanigan shepherd sherbet sheriff sherries shied shield shields shies shift
shiftier shiftiest shifty shimmer shin shine shingle shinier shiniest shinny shiny ship shipload shipments
shipshape shipwreck shipyard shire shirk shirt shirtsleeve shits shittier shittiest shitting shitty shiver
shoal shock shod shoddier shoddiest shoddy shoe shoelace shoestring shone shoo shook shoot shootings shop
shopkeeper shoplift shoplifters shoppers shore shoreline short shortage shortchange shortcoming shortcut
shorten shortenings shortfall shorthand shortlist shortsighted shortwave shot shotgun should shouldered
shouldering shoulders shout shove shovel show showbiz showcase showdown showered showering showers showier
showiest showings showman showmanship showmen shown showpiece showroom showy shrank shrapnel shred shrew
shrewd shriek shrill shrimp shrine shrink shrinkage shrivel shroud shrub shrubbery shrug shrunk shrunken shuck
shuckses shudder shuffle shun shunt shush shut shutdown shuteye shuttered shuttering shutters shuttle shy
shyster sibling sic sick sicken sickle sicklier sickliest sicknesses side sideburns sidekick sideline sidelong
sideshow sidestep sidetrack sidewalk sideways sidings sidle siege siesta sieve sift sigh sight sightings
sightread sightseeing sightseer sigma sign signal signatory signature significance significant signify
signings signpost silence silencers silent silhouette silicon silk silken silkier silkiest silky sill sillier
silliest silliness silly silo silt silver silversmith silverware silvery similar similarity simile simmer
simper simple simplest simplex simplicity simplification simplify simplistic simply simulate simulation
simulator simultaneous sin since sincere sincerest sincerity sine sinew sinewy sing singe singers single
singsong singular singularity sinister sink sinners sinus sip siphon sir sire siren sirloin sissier sissiest
sissy sister sisterhood sit sitcom site sitters sittings situate situation six sixpence sixteen sixteenth
sixth sixtieth sixty sizable size sizzle skate skateboard skateboarders skaters skein skeleton skeptic
skeptical skepticism sketch sketchier sketchiest sketchy skew skewered skewering skewers ski skid skiers
skilful skill skillet skillfully skim skimp skimpier skimpiest skimpy skin skinflint skinhead skinnier
skinniest skinny skintight skip skippered skippering skippers skirmish skirt skit skittish skulk skull
skullcap skunk sky skydive skydivers skylight skyline skyrocket skyscraper slab slack slacken slackers slag
slain slake slalom slam slander slang slant slap slapdash slapstick slash slat slate slather slaughter
slaughterhouse slave slavery slavish slay slayings sleazier sleaziest sleazy sled sledgehammer sleek sleep
sleepers sleepier sleepiest sleeplessness sleepwalk sleepy sleepyhead sleet sleeve sleigh slender slept sleuth
slew slice slick slid slide slier sliest slight slim slime slimier slimiest slimy sling slingshot slink slip
slipperier slipperiest slippers slippery slipshod slit slither sliver slob slobbered slobbering slobbers slog
slogan slop slope sloppier sloppiest sloppy slosh slot sloth slouch slovenlier slovenliest slovenly slow
slowdown slowpoke sludge slug sluggish sluice slum slumber slump slung slunk slur slurp slush slushier
slushiest slushy slut sly smack small smallish smallpox smart smash smattering smear smell smellier smelliest
smelly smelt smidgen smile smirk smite smithereens smiths smitten smock smog smoggier smoggiest smoggy smoke
smokers smokestack smokier smokiest smoky smolder smooch smooth smorgasbord smote smother smoulder smudge smug
smuggle smugglers smut smuttier smuttiest smutty snack snafu snag snail snake snap snappier snappiest snappy
snapshot snare snarl snatch snazzier snazziest snazzy sneak sneakers sneakier sneakiest sneaky sneer sneeze
snicker snide snidest sniff sniffle snip snipe snipers snippet snitch snits snob snobbery snobbier snobbiest
snobbish snobby snooker snoop snootier snootiest snooty snooze snore snorkel snort snot snottier snottiest
snotty snout snow snowball snowboard snowbound snowdrift snowfall snowflake snowier snowiest snowman snowmen
snowmobile snowplough snowplow snowstorm snowy snub snuff snug snuggle so soak soakings soap soapier soapiest
soapy soar sob sobered soberer soberest sobering sobers sobriety soccer sociable social socialise socialism
socialist socialite socialize society socioeconomic sociological sociologist sociology sociopath sock socket
sod soda sodden sodium sodomy sofa soft softball soften softhearted software softy soggier soggiest soggy soil
sojourn solace solar sold soldered soldering solders soldier sole solemn solemnity solicit solicitor
solicitous solid solidarity solidify solidity soliloquy solitaire solitary solitude solo soloist soluble
solution solvable solve solvent somber sombre some somebody someday somehow someone someplace somersault
something sometime someway somewhat somewhere son sonata song songwriter sonic sonnet sonorous soon soot
soothe soothingly sootier sootiest sooty sop sophisticate sophistication sophistry sophomore sophomoric
soporific soprano sorbet sorcerer sorceress sorcery sordid sore sorest sorority sorrier sorriest sorrow
sorrowfully sorry sort sorta souffle sought soul sound soundproof soundtrack soup sour source sourdough south
southbound southeast southeasterly southeastern southeastward southerly southern southerners southpaw
southward southwest southwesterly southwestern southwestward souvenir sovereign sovereignty sow sown soybean
spa space spacecraft spaceship spacey spacial spacier spaciest spacious spade spaghetti span spangle spaniel
spank spankings spanners spar spare sparingly spark sparkle sparklers sparks sparrow sparse sparsest spasm
spasmodic spastic spat spate spatial spattered spattering spatters spatula spawn spay speak speakers spear
spearhead spearmint special specialisation specialise specialist speciality specialization specialize
specialty species specific specifically specification specifier specify specimen specious speck speckle
spectacle spectacular spectator specter spectra spectre spectrum speculate speculation speculative speculator
sped speech speed speedboat speedier speediest speedometer speedway speedy spell spellbind spellbound
spellings spelt spend spendthrift spent sperm spew sphere spherical sphinx spice spicier spiciest spicy spider
spied spiel spies spiffier spiffiest spiffy spigot spike spill spilt spin spinach spinal spindlier spindliest
spindly spine spinster spiral spire spirit spiritual spit spite spitefuller spitefullest spittle splash
splashier splashiest splashy splat splattered splattering splatters splay spleen splendid splendor splendour
splice splint splintered splintering splinters split splittings splurge spoil spoilsport spoilt spoke spoken
spokesman spokesmen spokespeople spokesperson spokeswoman spokeswomen sponge spongier spongiest spongy sponsor
sponsorship spontaneity spontaneous spoof spook spookier spookiest spooky spool spoon spoonfuls sporadic
sporadically spore sporran sport sportier sportiest sportscast sportsman sportsmanship sportsmen sportswear
sporty spot spotlight spottier spottiest spotty spouse spout sprain sprang sprawl spray spread spreadsheet
spree sprier spriest sprig spring springboard springier springiest springs springtime springy sprinkle
sprinklers sprinklings sprint sprinters sprout spruce sprucest sprung spry spud spun spunk spunkier spunkiest
spunky spur spurious spurn spurt sputter spy squabble squad squadron squalid squall squalor squander square
squarest squash squat squatters squawk squeak squeakier squeakiest squeaky squeal squeamish squeeze squelch
squid squint squire squirm squirrel squirt stab stabbings stabilise stability stabilize stable stablest stack
stadium staff staffers stag stage stagecoach staggered staggering staggers stagings stagnant stagnate
stagnation staid stain stair staircase stairway stake stakeout stale stalemate stalest stalk stalkers
stalkings stall stallion stalwart stamina stammer stamp stampede stance stanch stand standard standardisation
standardise standardization standardize standby standings standoff standout standpoint standstill stank stanza
staple staplers star starboard starch starchier starchiest starchy stardom stare starfish stark starlight
starrier starriest starry start starters startle startlingly starvation starve starvings stash state statelier
stateliest statements statesman statesmanlike statesmanship statesmen statewide static station stationary
stationery statistic statistical statistician stats statue stature status statute statutory staunch stave stay
steadfast steadier steadiest steady steak steal stealth stealthier stealthiest stealthy steam steamboat
steamier steamiest steamroll steamrollered steamrollering steamrollers steamy steel steep steeple steer
stellar stem stench stencil stenographer stenography step stepbrother stepchild stepchildren stepdaughter
stepfather stepladder stepmother stepsister stepson stereo stereotype stereotypical sterile sterilisation
sterilise sterility sterilization sterilize sterling stern steroid stethoscope stew steward stewardess stick
stickers stickier stickiest stickler sticky stiff stiffen stifle stiflings stigma stigmata stigmatise
stigmatize still stillbirth stillborn stilt stimulant stimulate stimulation stimuli stimulus sting stingers
stingier stingiest stinginess stingy stink stinkers stint stipend stipulate stipulation stir stirrup stitch
stock stockade stockbroker stockholder stockier stockiest stockings stockpile stocky stockyard stodgier
stodgiest stodgy stoic stoical stoicism stoke stokes stole stolen stolid stomach stomachache stomp stone
stonewall stonier stoniest stony stood stool stoop stop stopgap stoplight stopover stoppage stoppered
stoppering stoppers stopwatch storage store storehouse storekeeper storeroom storey stork storm stormier
stormiest stormy story storyteller stout stove stow stowaway straddle straggle stragglers straight straighten
straightforward strain strainers strait straitjacket strand strange strangers strangest strangle stranglehold
strangulation strap straplesses strata stratagem strategic strategically strategy stratify stratosphere
stratum straw strawberry stray streak streakier streakiest streaky stream streamers streamline street
streetcar streetlight strength strengthen strenuous stress stretch stretchers strew strewn stricken strict
stridden stride strident strife strike strikers strikingly strikings string stringent stringier stringiest
stringy strip stripe strippers striptease strive striven strode stroke stroll strollers strong stronghold
strove struck structural structuralist structure struggle strum strung strut stub stubbier stubbiest stubble
stubborn stubby stuck stud student studentship studio studious study stuff stuffier stuffiest stuffings stuffy
stumble stump stun stung stunk stunt stupefy stupendous stupid stupidity stupor sturdier sturdiest sturdiness
sturdy stutter style stylish stylistic stylus stymie suave suavest sub subcommittee subconscious subculture
subdivide subdivision subdue subgroup subject subjective subjugate subjunctive sublet sublime sublimest
subliminal submarine submerge submersion submission submissive submit subnormal subordinate subordination
subpoena subprogram subroutine subscribe subscribers subscript subscription subsection subsequent subservience
subservient subset subside subsidiary subsidise subsidize subsidy subsist subsistence substance substandard
substantial substantiate substitute substitution subsystem subterfuge subterranean subtitle subtle subtlest
subtlety subtly subtract subtraction suburb suburban suburbia subversive subvert subway succeed success
successfully succession successive successor succinct succor succour succulent succumb such suck suckered
suckering suckers suckle suction sudden suds sue sued suede suffer sufferers sufferings suffice sufficiency
sufficient suffix suffocate suffocation suffrage sugar sugarier sugariest sugary suggest suggestible
suggestion suggestive suicidal suicide suing suit suitability suitably suitcase suite suitor sulfur sulk
sulkier sulkiest sulky sullen sulphur sultan sultrier sultriest sultry sum summarise summarize summary summer
summertime summery summit summon summonsed summonses summonsing sumptuous sun sunbathe sunblock sunburn sundae
sundial sundown sundry sunflower sung sunglasses sunk sunken sunlight sunlit sunnier sunniest sunny sunrise
sunscreen sunset sunshine suntan sunup sup superb supercomputer superficial superfluous superhighway
superhuman superimpose superintendent superior superiority superlative supermarket supernatural superpower
supers superscript supersede supersonic superstar superstition superstitious superstructure supervise
supervision supervisor supervisory suppers supplant supple supplemental supplementary supplemented
supplementing supplements supplest supplier supply support supporters supportive suppose supposedly
supposition suppress suppression supremacy supreme surcharge sure surefire surest surf surface surfboard
surfers surge surgeon surgery surgical surlier surliest surly surmise surmount surname surpass surplus
surprise surprisingly surprisings surreal surrealistic surrender surreptitious surrogate surround surroundings
surveillance survey surveyor survival survive survivor susceptible suspect suspend suspenders suspense
suspension suspicion suspicious sustain sustenance swab swagger swallow swam swamp swampier swampiest swampy
swan swank swap swarm swarthier swarthiest swarthy swat swatch swathe sway swear sweat sweaters sweatier
sweatiest sweatpants sweatshirt sweatshop sweaty sweep sweepers sweepings sweepstake sweet sweeten sweeteners
sweetheart sweetie swell swellings swelter swept swerve swift swig swill swim swimmers swimsuit swindle
swindlers swine swing swipe swirl swish switch switchboard swivel swollen swoon swoop sword swordfish swords
swore sworn swum swung sycamore sycophant syllable syllabus symbol symbolic symbolically symbolise symbolism
symbolize symmetric symmetrical symmetry sympathetic sympathetically sympathise sympathisers sympathize
sympathizers sympathy symphonic symphony symptom symptomatic synagogue synapse synced synchronisation
synchronise synchronization synchronize synchronous syncing syncs syndicate syndication syndrome synod synonym
synonymous synopses synopsis syntactic syntactically syntax syntheses synthesis synthesise synthesize
synthesizers synthetic synthetically syphilis syringe syrup system systematic systematically tab tabby
tabernacle table tablecloth tablespoon tablespoonfuls tablet tabloid taboo tabulate tabulation tacit taciturn
tack tackier tackiest tackiness tackle tacky taco tact tactfully tactic tactical tactlessly tad tadpole taffy
tag tail tailgate taillight tailor tailpipe tailspin taint take taken takeoff takeout takeover takers takings
talc tale talent talisman talk talkative talkers tall tallow tally talon tambourine tame tamest tamper tampon
tan tandem tang tangent tangential tangerine tangible tangiest tangle tango tangy tank tankard tankers
tantalise tantalisingly tantalize tantalizingly tantamount tantrum tap tape tapered tapering tapers tapestry
tapeworm tar tarantula tardier tardiest tardiness tardy target tariff tarmac tarmacked tarmacking tarnish
tarot tarpaulin tarps tarrier tarriest tarry tart tartan tartar task tassel taste tastefully tasters tastier
tastiest tasty tatter tattle tattletale tattoo tatty taught taunt taut tautology tavern tawdrier tawdriest
tawdry tawnier tawniest tawny tax taxation taxi taxicab taxidermy taxpayer tea teach teachers teachings teacup
teak teakettle team teammate teamster teamwork teapot tear teardrop teargas tease teaspoon teaspoonfuls teat
technical technicality technician technique technological technologist technology tedious tedium tee teed teem
teen teenage teenagers teeter teeth teethe teetotal teetotalers teetotallers telecommunications telecommute
telecommuters telegram telegraph telepathic telepathy telephone telescope telescopic telethon teletype
televise television tell tellers telltale temped temper temperament temperamental temperance temperate
temperature tempest tempestuous temping template temple tempo temporal temporary temps tempt temptation ten
tenacious tenacity tenancy tenant tend tendency tendered tenderer tenderest tenderhearted tendering tenderise
tenderize tenderly tenderness tenders tendon tendril tenement tenet tennis tenor tense tensest tension tensors
tent tentacle tentative tenth tenuous tenure tepee tepid tequila term terminal terminate termination
terminator termini terminology terminus termite terrace terrain terrestrial terrible terribly terrier terrific
terrify territorial territory terror terrorise terrorism terrorist terrorize terse tersest test testament
testers testicle testier testiest testify testimonial testimony testis testy tetanus tether text textbook
textile textual texture than thank thankfully that thatch thaw the theater theatre theatrical thee theft their
theist them thematic theme themselves then thence theologian theological theology theorem theoretic
theoretical theoretician theorise theorist theorize theory therapeutic therapist therapy there thereabout
thereafter thereby therefore therein thereof thereon thereupon thermal thermodynamics thermometer
thermonuclear thermostat thesauri thesaurus these thesis theta they thick thicken thicket thicknesses thief
thieve thigh thimble thin thing thingamajig think thinkers third thirst thirstier thirstiest thirsty thirteen
thirteenth thirtieth thirty this thistle thong thorn thornier thorniest thorny thorough thoroughbred
thoroughfare those thou though thought thoughtfully thoughtfulness thoughtlessly thoughtlessness thousand
thousandth thrash thrashings thread threadbare threat threaten threateningly three thresh threshers threshold
threw thrice thrift thriftier thriftiest thrifty thrill thrillers thrive throat throatier throatiest throaty
throb throne throng throttle through throughout throughput throw throwaway throwback thrown thrust thud thug
thumb thumbnail thumbtack thump thunder thunderbolt thunderous thunderstorm thunderstruck thus thwart thy
thyme thyroid tiara tick ticket tickle ticklish tidal tidbit tide tidier tidiest tidy tie tiebreaker tied tier
tiff tiger tight tighten tightfisted tightrope tightwad tilde tile till tilt timber time timekeeper timelier
timeliest timers timescale timetable timezone timid timidity timings tin tinder tinderbox tinfoil ting tinge
tingle tinglings tinier tiniest tinker tinkle tinnier tinniest tinny tinsel tint tiny tip tipsier tipsiest
tipsy tiptoe tirade tire tireder tiredest tiredness tiresome tissue tit titbit titillate title tittered
tittering titters tizzy to toad toadstool toast toasters toastier toastiest toasty tobacco tobacconist
toboggan today toddle toddlers toe toed toehold toenail toffee toga together toggle toil toilet toiletry token
tokenism told tolerable tolerably tolerance tolerant tolerate toll tollbooth tollgate tomahawk tomato tomb
tomboy tombstone tomcat tome tomfoolery tomorrow ton tonal tone tong tongue tonic tonight tonnage tonne tonsil
tonsillitis too took tool toolbar toolkit toot tooth toothache toothbrush toothpaste toothpick top topaz topic
topical topographer topography topology toppings topple torch tore torment tormentor torn tornado torpedo
torque torrent torrential torrid torso tortilla tortoise torts tortuous torture torturers toss tot total
totalitarian totalitarianism totality tote totem tottered tottering totters toucan touch touchdown touchier
touchiest touchings touchstone touchy tough toughen toupee tour tourism tourist tournament tourniquet tousle
tout tow toward towel towellings towered towering towers town townhouse township townspeople toxic toxicity
toxicology toxin toy trace tracers track tract traction tractor trade trademark traders tradition traditional
traditionalist traffic trafficked trafficking tragedy tragic tragically trail trailblazer trailers train
trainee trainers trait traitor traitorous trajectory tramp trample trampoline trance tranquil tranquility
tranquilize tranquilizers tranquillise tranquillisers tranquillity transact transaction transatlantic
transcend transcendence transcendental transcontinental transcribe transcript transcription transfer transform
transformation transformers transfusion transgress transgression transient transistor transit transition
transitional transitive transitory translate translation translator transliteration translucence translucent
transmission transmit transmitters transparency transparent transpire transplant transport transportation
transpose transsexual transverse transvestite trap trapdoor trapeze trapezoid trappers trappings trash
trashcan trashier trashiest trashy trauma traumatic traumatise traumatize travel travelers travelings
travellers travellings traverse travesty trawl trawlers tray treacherous treachery treacle tread treadmill
treason treasure treasurers treasury treat treatise treatments treaty treble tree treetop trek trellis tremble
tremendous tremor trench trenchant trend trendier trendiest trendy trepidation trespass trespassers trestle
trial triangle triangular tribal tribe tribulation tribunal tributary tribute triceps trick trickery trickier
trickiest trickle trickster tricky tricycle trident tried tries trifle trigger trigonometry trike trill
trillion trilogy trim trimester trimmings trinity trinket trio trip tripe triple triplet triplicate tripod
tripos trite tritest triumph triumphant trivia trivial trivialise triviality trivialize trod trodden troll
trolley trombone tromped tromping tromps troop troopers trophy tropic tropical trot troubadour trouble
troublemaker troubleshoot troubleshooters troubleshot troublesome trough trounce troupe trouser trout trowel
truancy truant truce truck truckers truckload truculent trudge true truest truffle truism truly trump trumpet
trumpeters truncate truncation trundle trunk trust trustee trustier trustiest trustworthier trustworthiest
trustworthy trusty truth truthfully truthfulness try tryout tsar tub tuba tubbier tubbiest tubby tube
tuberculosis tubular tuck tuft tug tugboat tuition tulip tumble tumblers tummy tumor tumour tumult tumultuous
tuna tundra tune tuners tunic tunnel tunnelings tunnellings turban turbine turbulence turbulent turds tureen
turf turgid turkey turmoil turn turnaround turncoat turnip turnout turnover turnpike turnstile turntable
turpentine turquoise turret turtle turtleneck tushes tusk tussle tutor tutorial tuxedo tuxes twang tweak twee
tweet tweezers twelfth twelve twentieth twenty twerp twice twiddle twig twilight twin twine twinge twinkle
twirl twist twisters twitch twits twitted twitter twitting two tycoon tying tykes type typecast typeface
typescript typeset typewrite typewriters typewritten typewrote typhoid typhoon typhus typical typify typist
typographic typographical typos tyrannical tyrannise tyrannize tyranny tyrant tyre ubiquitous ubiquity udder
ugh uglier ugliest ugliness ugly ulcer ulterior ultimate ultimatum ultra ultrasonic ultrasound ultraviolet
umbrella umpire umpteen umpteenth unabashed unabated unable unabridged unacceptable unacceptably unaccepted
unaccompanied unaccountable unaccountably unadulterated unaffected unaided unaltered unambiguous unanimity
unanimous unanswerable unanswered unarmed unassigned unassuming unattached unattainable unattended
unattractive unauthorised unauthorized unavailable unavoidable unavoidably unaware unbalanced unbearable
unbearably unbeatable unbeaten unbecoming unbelievable unbelievably unbeliever unbiased unblock unborn
unbounded unbreakable unbridled unbroken unburden unbutton uncannier uncanniest uncanny unceasing uncertain
uncertainty unchallenged unchanged uncharacteristic uncharacteristically uncharitable uncharted unchecked
unchristian uncle unclean unclear uncomfortable uncomfortably uncommon uncompromising unconcerned
unconditional unconfirmed unconnected unconscionable unconscious unconstitutional uncontrollable
uncontrollably uncontrolled uncontroversial unconventional unconvinced unconvincing uncountable uncouth
uncover uncultured uncut undamaged undaunted undecidable undecided undefined undemocratic undeniable
undeniably under underage underbrush underclass underclassman underclassmen undercover undercurrent undercut
underdog underestimate underflow underfoot undergarment undergo undergone undergrad undergraduate underground
undergrowth underhanded underlain underlay underlie underline underlying undermine underneath undernourished
underpaid underpants underpass underpay underprivileged underrate underscore undershirt underside understaffed
understand understandably understandings understate understatements understood understudy undertake undertaken
undertakers undertakings undertone undertook undertow underwater underwear underweight underwent underworld
underwrite underwritten underwrote undeserved undesirable undetected undetermined undeveloped undid
undisclosed undisturbed undo undocumented undoings undone undoubted undress undue unduly undying unearth
unease uneasier uneasiest uneasiness uneasy uneconomic uneconomical uneducated unemployable unemployed
unemployment unending unenlightened unequal unequivocal unerring unethical uneven uneventful unexpected
unexplained unfailing unfair unfaithful unfamiliar unfashionable unfasten unfavorable unfavourable unfeasible
unfeeling unfilled unfinished unfit unfold unforeseen unforgettable unforgivable unfortunate unfounded
unfriendlier unfriendliest unfriendly unfunny unfurl ungainlier ungainliest ungainly ungodlier ungodliest
ungodly ungrammatical ungrateful unhappier unhappiest unhappiness unhappy unhealthier unhealthiest unhealthy
unheard unhelpful unholier unholiest unholy unhook unicorn unicycle unidentified unification uniform
uniformity unify unilateral unimaginative unimportant unimpressed uninformative uninformed uninhabitable
uninhibited uninitiated uninspired uninspiring uninsured unintelligent unintelligible unintended unintentional
uninterested uninteresting union unionise unionize unique uniquest unisex unison unit unite unity universal
universe university unjust unjustifiable unjustified unkempt unkind unkindlier unkindliest unknowingly unknown
unlabeled unlabelled unlawful unleaded unleash unless unlike unlikelier unlikeliest unlimited unlisted unload
unlock unluckier unluckiest unlucky unman unmarked unmarried unmask unmistakable unmistakably unmitigated
unmodified unmoved unnamed unnatural unnecessary unnerve unnoticed unobtainable unobtrusive unoccupied
unofficial unoriginal unorthodox unpack unpaid unparalleled unpick unpleasant unplug unpopular unpopularity
unprecedented unpredictable unprepared unprincipled unprintable unprivileged unproductive unprofessional
unprofitable unprotected unproven unprovoked unpublished unqualified unquestionable unquestionably
unquestioned unravel unread unreal unrealistic unreasonable unreasonably unrecognised unrecognized unrelated
unrelenting unreliability unreliable unremarkable unrepeatable unrepresentative unreserved unresolved
unresponsive unrest unrestrained unrestricted unrivaled unrivalled unroll unruffled unrulier unruliest
unruliness unruly unsafe unsafest unsaid unsanitary unsatisfactory unsatisfied unsavory unsavoury unsay
unscathed unscheduled unscientific unscrew unscrupulous unseasonable unseat unseemlier unseemliest unseemly
unseen unset unsettle unsightlier unsightliest unsightly unsigned unskilled unsolicited unsolved
unsophisticated unsound unspeakable unspecified unspoken unsportsmanlike unstable unsteadier unsteadiest
unsteady unstoppable unstructured unstuck unsubstantiated unsuccessful unsuitable unsuited unsung
unsupportable unsupported unsure unsuspecting untangle untenable unthinkable unthinking untidier untidiest
untidy untie until untimelier untimeliest untimely untiring unto untold untouchable untouched untoward
untrained untried untrue untruest untrustworthy untruthful untying unusable unused unusual unveil unwanted
unwarranted unwary unwashed unwelcome unwell unwieldier unwieldiest unwieldy unwilling unwind unwise unwisest
unwitting unworkable unworthy unwound unwrap unwritten unyielding unzip up upbeat upbringing upchuck upcoming
update upend upfront upgrade upheaval upheld uphill uphold upholster upholsterers upholstery upkeep uplift
upliftings upload upon uppercase upperclassman upperclassmen uppermost uppers uppity upright uprising uproar
uproot ups upscale upset upshot upside upstage upstairs upstanding upstart upstate upstream upsurge upswing
uptake uptight uptown upturn upward uranium urban urbane urchin urge urgency urgent urinate urine urn us
usable usage use used usefully usefulness uselessly uselessness user usher using usual usurp utensil uteri
uterus utilisation utilise utilitarian utilitarianism utility utilization utilize utmost utopia utter
utterance vacancy vacant vacate vacation vacationers vaccinate vaccination vaccine vacillate vacuous vacuum
vagabond vagary vagina vaginae vaginal vagrant vague vaguest vain valedictorian valentine valet valiant valid
validate validation validity valise valley valor valour valuable value valve vampire van vandal vandalise
vandalism vandalize vane vanguard vanilla vanish vanishings vanity vanquish vapor vaporise vaporize vapour
variability variable variance variant variation variety various varnish varsity vary vase vasectomy vast vat
vault veal vector veer vegan vegetable vegetarian vegetarianism vegetation veggie vehement vehicle vehicular
veil vein velocity velour velvet velvety vend vendetta vendor veneer venerable venerate veneration vengeance
vengeful venison venom venomous vent ventilate ventilation ventilator ventricle ventriloquism ventriloquist
venture venue veracity veranda verb verbal verbatim verbiage verbose verbosity verdict verge verier veriest
verification verify veritable vermin vernacular versatile versatility verse version versus vertebra vertebrae
vertebrate vertical vertices vertigo verve very vessel vest vestibule vestige vestments vet veteran
veterinarian veterinary veto vex vexation via viability viable viaduct vial vibes vibrant vibrate vibration
vicar vicarious vice vicinity vicious victim victimisation victimise victimization victimize victorious
victors victory video videocassette videotape vie vied view viewers viewings viewpoint vigil vigilance
vigilant vigilante vigor vigorous vigour vile vilest vilify villa village villagers villain villainous
villainy vindicate vindication vindictive vine vinegar vineyard vintage vinyl violas violate violation
violence violent violets violin violinist viper viral virgin virginity virile virility virtual virtue virtuoso
virtuous virulent virus visa visage viscosity viscous vise visibility visible visibly vision visionary visit
visitation visitor visor vista visual visualise visualize vital vitality vitamin vitriolic vivacious vivacity
vivid vivisection vocabulary vocal vocalist vocation vocational vociferous vodka vogue voice void volatile
volatility volcanic volcano volition volley volleyball volt voltage volume voluminous voluntary volunteer
voluptuous vomit voodoo voracious voracity vortex vote voters vouch vouchers vow vowel voyage voyagers voyeur
voyeurism vulgar vulgarity vulnerability vulnerable vulture vying wackier wackiest wacky wad waddle wade wafer
waffle waft wag wage wagered wagering wagers wagon waif wail waist waistband waistline wait waiters waitress
waive waivers wake waken walk walkers walkout wall wallet wallop wallow wallpaper walnut walrus waltz wan wand
wandered wanderer wandering wanders wane wanna wannabe want wanton war warble ward warden wardrobe warehouse
warfare warhead warier wariest warlike warlock warlord warm warmonger warmth warn warnings warp warpath
warrant warranty warrens warrior warship wart wartime wary was wash washables washbasin washcloth washers
washings washout washroom wasp wastage waste wastebasket wastefully wasteland watch watchdog watchmaker
watchman watchmen watchword water waterbed watercolor watercolour waterfall waterfront waterier wateriest
waterlogged watermark watermelon waterproof waters watershed watertight waterway waterworks watery watt wave
waveform wavelength wavered wavering wavers wavier waviest wavy wax waxier waxiest waxiness waxy way waylaid
waylay wayside wayward we weak weaken weakling weaknesses wealth wealthier wealthiest wealthy wean weapon
weaponry wear wearier weariest weariness wearisome weary weasel weather weave weavers web website wed weddings
wedge wedlock wee weed weedier weediest weedy week weekday weekend weeklies weeknight weep weer weest weigh
weight weightier weightiest weightlessness weightlifter weightlifting weighty weird weirdo welcome weld
welders welfare well welling wells welsh welt weltered weltering welters went wept were werewolf werewolves
west westbound westerly western westerners westernise westernize westward wet wetback whack whale whalers
whammed whamming whams wharf wharves what whatchamacallit whatever whatsoever wheat wheedle wheel wheelbarrow
wheelchair wheeling wheeze when whence whenever where whereabouts whereas whereby wherein whereupon wherever
wherewithal whet whether whew which whichever whiff while whilst whim whimper whimsical whine whiners whinny
whip whiplash whippings whir whirl whirlpool whirlwind whirr whisk whiskered whiskers whiskey whisky whisper
whistle white whiten whitest whitewash whittle whiz whizz who whoa whodunit whoever whole wholehearted
wholesale wholesalers wholesome wholly whom whoop whoosh whopper whore whose why wick wickeder wickedest
wickedly wickedness wickers wicket wide widen widespread widest widow widowers width wield wiener wife wig
wiggle wigwam wild wildcat wilderness wildfire wildlife wiles wilful wilier wiliest will willfully willingly
willingness willows willowy willpower wilt wily wimpier wimpiest wimps wimpy win wince winch wind windbreaker
windfall windier windiest windmill window windowpane windowsill windpipe windscreen windshield windsurf
windswept windy wine wineglass wing wingers wingspan wingtip wink winners winnings winos winsome winsomest
winter wintertime wintrier wintriest wintry wipe wipers wire wiretap wirier wiriest wiry wisdom wise wisecrack
wisest wish wishbone wisp wispier wispiest wispy wist wistfully wit witch witchcraft with withdraw withdrawal
withdrawn withdrew withered withering withers withheld withhold within without withstand withstood witnessed
witnesses witnessing witticism wittier wittiest witting witty wive wiz wizard wizened wobble wobblier
wobbliest wobbly woe woebegone wok woke woken wolf wolves woman womanhood womankind womb wombat women won
wonder wonderfully wonderland wondrous wont woo wood woodchuck wooden woodier woodiest woodland woodpecker
woodsman woodsmen woodwind woodwork woody woof wool woolen woollen woollier woollies woolliest woozier
wooziest woozy word wordier wordiest wordings wordy wore work workaholic workbench workbook workers workfare
workforce workings workload workman workmanlike workmanship workmen workout workplace worksheet workshop
workstation world worldlier worldliest worldwide worm wormhole worn worrisome worry worryings worse worsen
worship worshipers worshippers worst worth worthier worthiest worthwhile worthy wot would wound wove woven wow
wrangle wranglers wrap wrappers wrappings wrath wreak wreath wreathe wreck wreckage wren wrench wrest wrestle
wrestlers wretch wretcheder wretchedest wriggle wright wring wringers wrinkle wrist wristwatch writ write
writers writhe writings written wrong wrongdoer wrongdoing wrongfully wrote wrought wrung wry xenophobia
xenophobic xylophone yacht yak yam yank yap yard yardstick yarmulke yarn yawn yeahs year yearbook yearlies
yearling yearn yearnings yeast yell yellow yellowish yelp yen yes yesterday yet yeti yew yield yippee yodel
yoga yogurt yoke yokel yolk yonder you young youngster your yourself yourselves youth yowl yuck yuckier
yuckiest yucky yummier yummiest yummy yuppie zanier zaniest zany zapped zapping zeal zealous zebra zenith zero
zest zeta zigzag zillion zinc zincked zincking zip zippered zippering zippers zodiac zombie zone zoo
zoological zoologist zoology zoom zucchini
`);
