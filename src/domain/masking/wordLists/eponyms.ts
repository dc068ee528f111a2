import { WordList } from '../text/WordList';

/** People and places that instruments, diagnoses and methods are named after. */
export const EPONYMS = new WordList(`
achenbach addison adler ainsworth alzheimer apgar asperger bandura barkley barlow barthel bayley beck bender
benson binet borkovec bowen bowlby briggs broca brown burns capgras charcot clark columbia conners cotard
crohn cushing danlos diclemente diogenes down dugas edimburgo edinburgh ehlers ekbom ellis epworth erickson
erikson estocolmo eysenck fagerstrom fairburn foa folstein fonagy frankl freud freudian gestalt gilbert
glasgow goldberg gottman graves guillain hamilton hashimoto hayes hodgkin holmes huntington jacobson jung
jungian kabat karpman katz kernberg kessler klein kleine klinefelter kohlberg kohut korsakoff kubler lacan
lacanian lawton lazarus leahy lewy liebowitz likert linehan lipp luria lyme marlatt maslach maslow maudsley
meniere millon minnesota minuchin montessori montgomery montreal munchausen myers neff osterrieth padesky
padua parkinson pavlov penn pfister piaget pittsburgh pomodoro premack prochaska raven raynaud rett rey
rogerian rogers rorschach rosenberg salkovskis satir schultz seligman shapiro sheehan sjogren skinner socrates
spence spielberger stanford stanley stockholm stroop tourette vanderbilt vineland vygotsky wechsler wells
wernicke winnicott wisconsin wolpe worden yale yalom yesavage young zarit zinn zung
`);
