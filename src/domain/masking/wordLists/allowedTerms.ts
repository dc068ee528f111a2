import { WordList } from '../text/WordList';

/** Clinical terms, shorthand, and proper nouns that identify nobody. */
export const ALLOWED_TERMS = new WordList(`
aa aba abreaction ace aces act adhd adi adis adl adls ados aetna affect afghanistan africa african agoraphobia
agoraphobic akathisia alcoholics alemanha alemania alexithymia allah alogia am america american amotivation
amygdala anankastic android anergia anhedonia anhedonic anon anonymous anorexia anorexic antidepressant
antipsychotic anxiolytic apnea apnoea app approx apps appt appts aq arabic arfid argentina asap asd asian asq
asrs assertiveness asthma attunement audit australia autism autistic avc avg avoidant avolition babysitter bai
baptist bc bdd bdi bed benzo benzos bf bfp bible biblia bid binge bingeing binging biofeedback bipolar bizum
blog bmi bocs bodyscan borderline bp bpd bpm bprs brasil brazil brazilian british bro bruxism bsl btw buddha
buddhist bulimia bulimic bullying bumble bupa burnout caars caffeine cage calm camhs cams canada cannabis cant
cantonese caps capsi caregiver carer carnaval caseworker catastrophising catastrophize catastrophizing
catatonia catholic caucasian cbcl cbt cbti cdi cft cgi chairwork checklist chemo chile china chinese christmas
ci cid cie cigna cl clt cm cmht coach coaching codependency codependent cognitive colombia comorbid
comorbidity congruent cont coparent coparenting copay copd core cortisol counsellor counselor
countertransference covid coworker cpap cps cpt cptsd crafft cras craving creas cssrs ct cvv cyclothymia dad
daddy dass dast daycare dbt dcf decatastrophizing decentering defusion dementia dep depersonalization
derealization dermatillomania des desensitization deus dialectical diaphragmatic did didnt diff dios discord
dissociate dissociation dissociative diwali dna dnr dob doesnt domingo dont doomscrolling dsm dv dx
dyscalculia dyslexia dyslexic dysmorphia dysmorphic dysphoria dysphoric dyspraxia dysregulated dysregulation
dysthymia dysthymic dystonic eap easter eat eating ebau ecg ect ecuador ed ede edi eeg eeuu eft eg ehcp eid
ekg email emdr emetophobia encopresis endometriosis enem england english enmeshed enmeshment enuresis epds
epilepsy eps er ere erm erp ert erte eso esp espana espanha etc etoh eua europa europe european euthymic eval
evau ex excel facebook facetime fam fap fast fbt feedback fiance fiancee fibromyalgia fitbit flashback
flatmate fmla follow fortnite french freq fri friday fu gad gaf gaslighting gds genogram gerd german germany
gf give gmail god gonna google gp gran grandma grandpa granny greek grindr grounding gym habituation hads
halloween ham hama hamd hanukkah hasnt havent hd headspace hes hi hindi hindu hinge hipaa hispanic hiv hmm
hoarding hobby home hotmail housemate hr hrs hrt htp hubby hw hx hyperarousal hyperfocus hypersomnia
hypervigilance hypervigilant hypomania hypomanic hypothyroidism iapt ibs icd icloud icu ideation ie iep ies
ifood ifs im imaginal imc impulsivity imss inattentive indian info insight insomnia inss insta instagram
intake internet interoceptive interpersonal intro iop ipad iphone ipt ipv iq iraq ireland irish irl
irritability isi islam isnt italia italian italy ive ivf japan japanese japao jewish journaling journalling
jueves kg kinda km koran korean labile lability laptop latin latina latino lb lbs lcsw lego lent lgbt lgbtq
libido lifeline linkedin loc lsas lunes lupus lux madrs maladaptive mandarin martes mbct mbsr mbt mcg mdd mdq
medicaid medicare meds meltdown menopause mentalizing metacognitive mexican mexico mg mh mhp mi miercoles
migraine min mindful mindfulness minecraft mins misc misophonia ml mmpi mmse moca mom mommy mon monday mormon
mos mri ms mse msg mum mummy muslim mutism na nan nana nanny narcissistic nasc natal nats navidad navidades nb
nc neg netflix neurodivergent neurofeedback neurologist neuropsych nhs nigeria nightmare nintendo nochebuena
nochevieja nonbinary normalise nos np nssi ocd oci ocpd odd office offline ok okay oncologist oncology online
oq ors orthorexia ot otc outlook overthinking overwhelm pa paediatrician pakistan paranoia parasomnia
parentified pascoa pascua passover pc pcit pcl pcos pcp pd pdf pdss pe pediatrician perfectionism
perfectionistic perimenopause perinatal perseveration peru pgd php phq physio pilates pip pix play playing
playlist playstation pm pmdd pmr pms podcast pokemon poland polish polyvagal portugal portuguese pos postnatal
postpartum pots ppl premorbid prev prn prob protestant psqi pswq psych psychodynamic psychoed psychoeducation
psychomotor psychosis psychosocial psychosomatic pt pta pts ptsd punjabi qam qd qhs qi qid qids quarta quinta
quran ramadan rapport rcads rct re reauth rebt recs reddit ref reframe reframing rehab rel relapse rem
reparenting reprocessing rescripting resourcing retraumatization reveillon roblox roi role roleplay roman
roommate rpd rtc ruminate rumination ruminative russian rx sabado sad safeguarding samaritans sat saturday sbq
scared schema schizoaffective schizoid schizophrenia schizotypal scid scl scotland scottish screener sdq sec
segunda self selfie sen senco serotonin sertralina sesh sess setting sexta sfbt sh shes si sib sibs sic sikh
sis skype smart smartphone snap snapchat snri sobriety socratic somatic somatization spain spanish spin
spotify srs ssdi ssi ssri ssrs stai stalking standup stepdad stepmom stepmum stimming stressor subthreshold
sud suds suicidal suicidality sun sunday sus sx syntonic syria tab tachycardia tag tangential tas tbi tca tcc
tcle tdah tdm tea teams tearful telegram telehealth teletherapy tept terca texted texting tf thanksgiving
thats tho thru thu thur thurs thursday tib tic tics tid tiktok tinder tinnitus tipp titrate titration tlp tmrw
tms toc torah tpb tpm transference trichotillomania tst tue tues tuesday tv twitch twitter tx uber ubs uci uds
uh uk ukraine um unhelpful uni unimed up upa urdu usa uti va vaginismus vape vaping venezuela viernes vietnam
vietnamese voc voicemail vs wais wales wanna wasi wasnt website wed wednesday wellbeing welsh whatsapp whodas
wiat wifi wisc wk wkend wknd wks wms wont word workbook workout workplace worksheet wpath wppsi wrap wsas xbox
xmas yahoo ybocs yeah yep ymrs yo yoga youtube yr yrs zoom
`);
