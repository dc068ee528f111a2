/** Each entry is a generic name, then its brands and irregular translations, joined by slashes. */
export const MEDICATION_NAMES = `
acamprosate/campral agomelatine/valdoxan alprazolam/xanax/trankimazin/tafil/alplax/apraz amisulpride/solian
amitriptyline/elavil/tryptizol/amytril amphetamine/adderall/anfetamina aripiprazole/abilify/aristab
armodafinil/nuvigil asenapine/saphris atomoxetine/strattera/atentah baclofen/baclofeno brexpiprazole/rexulti
bromazepam/lexotan/lexatin/lexotanil buprenorphine/suboxone/subutex
bupropion/wellbutrin/zyban/bupropiona/elontril buspirone/buspar/ansitec cannabidiol/cbd/canabidiol
carbamazepine/tegretol cariprazine/vraylar chlordiazepoxide/librium
chlorpromazine/thorazine/clorpromazina/amplictil citalopram/celexa/cipramil clobazam/frisium
clomipramine/anafranil clonazepam/klonopin/rivotril clonidine/catapres/kapvay clorazepate/tranxilium/tranxene
clozapine/clozaril/leponex codeine cyclobenzaprine/flexeril daridorexant/quviviq desipramine
desvenlafaxine/pristiq/desve dexamfetamine/dexedrine/dextroamphetamine/dexamphetamine
dexmethylphenidate/focalin/azstarys diazepam/valium diphenhydramine/benadryl/difenhidramina
disulfiram/antabuse/antabus/dissulfiram donepezil/aricept/donepezila/donepezilo doxepin/silenor
doxylamine/unisom/dormidina/doxilamina duloxetine/cymbalta/velija/xeristar
escitalopram/lexapro/cipralex/reconter/esertia/heipram esketamine/spravato estradiol eszopiclone/lunesta
fentanyl/fentanilo/fentanil fluoxetine/prozac/daforin/adofen fluphenazine flurazepam fluvoxamine/luvox/faverin
gabapentin/neurontin/gabapentina guanfacine/intuniv haloperidol/haldol hydrocodone/vicodin
hydroxyzine/atarax/vistaril/hidroxizina/hixizine ibuprofen/advil/nurofen/ibuprofeno imipramine/tofranil
ketamine/cetamina lamotrigine/lamictal/lamitor lemborexant/dayvigo levetiracetam/keppra
levomepromazine/neozine/sinogan levomilnacipran/fetzima levothyroxine/synthroid/levotiroxina/eutirox/puran
lisdexamfetamine/vyvanse/elvanse/venvanse/lisdexanfetamina lisinopril lithium/litio/priadel/carbolitium/plenur
lorazepam/ativan/orfidal/lorax lormetazepam/noctamid losartan/losartana lumateperone/caplyta lurasidone/latuda
melatonin/circadin/melatonina memantine/namenda metformin/metformina/glifage methadone/metadona
methylphenidate/ritalin/ritalina/concerta/medikinet/rubifen/metilfenidato/equasym/jornay midazolam/dormonid
mirtazapine/remeron/rexer moclobemide modafinil/provigil/modafinilo morphine/morfina naloxone/narcan
naltrexone/vivitrol/revia naproxen/naproxeno nitrazepam nortriptyline/pamelor olanzapine/zyprexa
omeprazole/prilosec oxazepam oxcarbazepine/trileptal oxycodone/oxycontin/percocet/oxicodona
paliperidone/invega/xeplion paracetamol/acetaminophen/tylenol paroxetine/paxil/seroxat/aropax perphenazine
phenelzine/nardil pramipexole prazosin/minipress/prazosina prednisone/prednisolone
pregabalin/lyrica/pregabalina promethazine/phenergan/prometazina/fenergan propranolol/inderal/sumial
quetiapine/seroquel/quetros ramelteon/rozerem reboxetine risperidone/risperdal rivastigmine/exelon
selegiline/emsam semaglutide/rybelsus/ozempic/wegovy sertraline/zoloft/lustral/tolrest/besitran sulpiride/dogmatil
sumatriptan/imitrex suvorexant/belsomra temazepam/restoril testosterone tirzepatide/mounjaro
topiramate/topamax tramadol tranylcypromine/parnate trazodone/desyrel/donaren/deprax triazolam/halcion
valproate/depakote/depakene/depakine/epilim/divalproex/divalproato varenicline/chantix/champix
venlafaxine/effexor/efexor/venlift/vandral vilazodone/viibryd viloxazine/qelbree
vortioxetine/trintellix/brintellix zaleplon ziprasidone/geodon zolpidem/ambien/stilnox/patz
zopiclone/imovane/zimovane zuclopenthixol/clopixol apixaban/eliquis rivaroxaban/xarelto
warfarin/coumadin/marevan/sintrom atorvastatin/lipitor rosuvastatin/crestor amlodipine/norvasc/anlodipino
salbutamol/albuterol/ventolin/aerolin montelukast/singulair adalimumab/humira methotrexate/metotrexato
tamoxifen isotretinoin/accutane/roaccutane/roacutan sildenafil/viagra tadalafil/cialis finasteride/propecia
spironolactone/espironolactona ondansetron/zofran aspirin/aspirina
dipyrone/dipirona/metamizol/nolotil/novalgina cetirizine/zyrtec dextromethorphan/auvelity zuranolone/zurzuvae
xanomeline/cobenfy loflazepate/victan mexazolam/sedoxil cloxazolam/olcadil clotiazepam/distensan
ketazolam/sedotime tianeptine/stablon mianserin biperiden/akineton/biperideno benztropine/cogentin phentermine
sibutramine liraglutide/saxenda progesterone levodopa/sinemet/prolopa phenobarbital/gardenal
phenytoin/dilantin/fenitoina valerian/valeriana insulin/insulina/novorapid/lantus/humalog
furosemide/lasix/furosemida tamsulosin/flomax famotidine/pepcid esomeprazole/nexium pantoprazole/protonix
metoprolol/lopressor/toprol clopidogrel/plavix empagliflozin/jardiance dapagliflozin/farxiga/forxiga
sitagliptin/januvia dulaglutide/trulicity drospirenone/yaz etonogestrel/nexplanon/implanon
levonorgestrel/mirena/kyleena iloperidone/fanapt pimavanserin/nuplazid valbenazine/ingrezza
deutetrabenazine/austedo galantamine/razadyne/reminyl lacosamide/vimpat rizatriptan/maxalt
rimegepant/nurtec erenumab/aimovig fluticasone/flonase/flovent budesonide/symbicort loratadine/claritin
celecoxib/celebrex diclofenac/voltaren/cataflam dexketoprofen/enantyum orphenadrine/dorflex
tizanidine/zanaflex hydroxychloroquine/plaquenil emtricitabine/truvada/descovy nicotine/nicorette/niquitin
`;
