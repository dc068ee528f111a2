import { WordList } from '../text/WordList';

/** Clinical terms, shorthand, and proper nouns that identify nobody. */
export const ALLOWED_TERMS = new WordList(`
aa aba abreaction ace aces act adhd adi adis adl adls ados aetna affect afghanistan africa african agoraphobia
agoraphobic airbnb airpods akathisia alcoholics alemanha alemania alexithymia allah alogia am america american
amotivation amygdala anankastic android anedonia anergia anhedonia anhedonic anniv anon anonymous anorexia
anorexic anti antidepressant antipsychotic anx anxiolytic apnea apnoea app approx apps appt appts aq arabic
arfid argentina asap asd asexual ashwagandha asian asq asrs assertiveness asthma attunement atty audit
australia auth autism autistic avc avg avoidant avolition ayahuasca babysitter bai bandmate baptist bc bd bdd
bdi bed behav benzo benzos bes bf bfp bible biblia bid binge bingeing binging biofeedback biopsychosocial
bipolar bisexual bizum blog bmi bocs bodyscan bodywork borderline bp bpd bpm bprs brainspotting brasil brazil
brazilian breathwork british bro bruxism bsc bsi bsl btw buddha buddhist bulimia bulimic bullying bumble bupa
burnout caars caffeine cage calm camhs cams canada cannabis cant cantonese caps capsi cardio caregiver carer
carnaval caseworker catastrophise catastrophising catastrophize catastrophizing catatonia catholic caucasian
cbcl cbt cbti cdi cel cft cgi chairwork chatgpt checklist chemo chile china chinese christmas ci cid cie cigna
cis cl clt cm cmht co coach coaching codependency codependent cog cognitive coke colombia comorbid comorbidity
congruent cont coord coparent coparenting copay copd core cortisol counsellor counselor countertransference
covid coworker cpap cps cpt cptsd crack crafft cras craving creas crossfit cssrs ct cvv cyclothymia dad daddy
dass dast daycare dbs dbt dcf decatastrophizing decentering decisional deductible defusion dementia demisexual
dep depersonalization derealization derm dermatillomania des desensitization deus dialectical dialysis
diaphragmatic did didnt diff dios discord dissociate dissociation dissociative diwali dna dnr dob doesnt
domingo dont doomscrolling doordash draftkings dsm duolingo dv dx dyscalculia dyslexia dyslexic dysmorphia
dysmorphic dysphoria dysphoric dyspraxia dysregulated dysregulation dysthymia dysthymic dystonic eap easter
eat eating ebau eca ecap ecg echolalia ect ecuador ed ede edi edibles eeg eeuu eft eftpos eg ehcp eid ekg
email emdr emetophobia encopresis endo endometriosis enem england english enmeshed enmeshment enuresis epds
epilepsy eps er erasmus ere erm erp ert erte eso esp espana espanha esq etc etoh eua europa europe european
euthymic eval evau ex excel facebook facetime fam fanduel fap fast fbt feedback fent fiance fiancee
fibromyalgia fitbit flashback flatmate fmla follow fortnite french freq fri friday fu gad gaf gaslighting
gastro gcse gcses gds ged genogram gerd german germany gf give gmail god gonna google googling gp gran grandma
grandpa granny greek grindr grounding gym habituation hads halal halloween ham hama hamd hanukkah hasnt
havening havent hba hd headspace hes hi hindi hindu hinge hipaa hiperfoco hispanic hiv hmm hoarding hobby home
hosp hotmail housemate hr hrs hrt htp hubby hw hx hyperarousal hyperfocus hypersomnia hypervigilance
hypervigilant hypnagogic hypomania hypomanic hypothyroidism iapt ibs icd icloud icu ideation ie iep ies ifood
ifs im imaginal imc impulsivity imss inattentive indian info insight insomnia inss insta instagram intake
internet interoceptive interpersonal intro iop ipad iphone ipt ipv iq iraq ireland irish irl irrit
irritability isi islam isnt italia italian italy iv ive ivf japan japanese japao jewish journaling journalling
jueves juul kava kg kinda kink klonopins km koran korean kosher kratom labil labile lability laptop latin
latina latino lb lbs lcsw lego lent lgbt lgbtq lgbtqia libido lifeline limerence linkedin loc lsas lsd lunes
lupus lux lyft madrs maladaptive mandarin mane martes mba mbct mbsr mbt mcg mdd mdma mdq medicaid medicare
meds meltdown menopause mentalizing metacognitive meth mexican mexico mg mh mhp mi miercoles migraine min
mindful mindfulness mindset minecraft mins misc misophonia ml mmpi mmse moca mod mom mommy mon monday mormon
mos motiv mri ms msc mse msg multi mum mummy muslim mutism na nan nana nanny narcissistic nasc natal nats
navidad navidades nb nc neg netflix neupsilin neuro neurodivergent neurofeedback neurologist neuropsych nhs
nigeria nightmare nintendo nochebuena nochevieja nocte non nonbinary normalise nos np nssi obgyn ocd oci ocpd
od odd office offline ok okay oncologist oncology online onlyfans oq ors ortho orthorexia ot otc outlook
overthinking overwhelm pa paediatrician paeds pakistan palografico pansexual paranoia parasomnia parentified
parkrun pascoa pascua passover paypal pc pcit pcl pcos pcp pd pdf pdss pe pediatrician peloton perfectionism
perfectionistic perimenopause perinatal perseveration peru pgd phd php phq physio pilates pip pix play playing
playlist playstation pm pmdd pmr pms po podcast pokemon poland polish polyamory polycule polyvagal porn
portugal portuguese pos postnatal postpartum pots ppl pre premorbid prev prn prob protestant psilocybin psiq
psqi pswq psych psychodynamic psychoed psychoeducation psychomotor psychosis psychosocial psychosomatic pt pta
pts ptsd punjabi qam qd qds qhs qi qid qids qigong quarta queer quinta quran ramadan rapport rcads rct rds re
reauth rebt recs redbull reddit ref reframe reframing rehab reiki rel relapse rem reparenting reprocessing
rescripting resit resourcing retraumatization reveillon rheum roblox roi role roleplay roman roommate rpd rtc
ruminate rumination ruminative russian rx sabado sad safeguard safeguarding samaritans sat saturday sbq scared
sched schema schizoaffective schizoid schizophrenia schizotypal scid scl scotland scottish screener
scrupulosity sdq sec segunda self selfcare selfie semi sen senco serotonin sertralina sesh sess setting sev
sexta sfbt sh shabbat shes shrooms si sib sibs sic sikh sims sis skype sleepwalking smart smartphone snap
snapchat snri sobriety socratic somatic somatization sos spain spanish spin spotify srq srs ssdi ssi ssri ssrs
stai stalking standup stat stepdad stepmom stepmum stimming stressor subthreshold sud suds suicidal
suicidality sun sunday superbill sus sx synth syntonic syria tab tachycardia tag tangential tas tbi tca tcc
tcle tdah tdm tds tea teams tearful tel telegram telehealth teletherapy tept terca texted texting tf
thanksgiving thats thc tho thru thu thur thurs thursday tib tic tics tid tiktok tinder tinnitus tipp titrate
titration tlf tlm tlp tmrw tms toc torah tpb tpm trans transference trichotillomania tst tue tues tuesday tv
twitch twitter tx uber ubs uci uds uh uk ukraine um unhelpful uni unimed up upa urdu usa utente uti va
vaginismus valorant vape vapes vaping venezuela venmo viernes vietnam vietnamese viva voc voicemail vs wais
wales wanna warcraft wasi wasnt website wed wednesday weed wellbeing wellness welsh whatsapp whodas wiat wifi
wisc wk wkend wknd wks wms wont word wordle workbook workout workplace worksheet wpath wppsi wrap wsas wudu
xanny xbox xmas yahoo ybocs yeah yep ymrs yo yoga youtube yr yrs zelda zelle zoom zumba zyn
`);
