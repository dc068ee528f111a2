import { WordList } from '../text/WordList';

/** People and places that instruments, diagnoses and methods are named after. */
export const EPONYMS = new WordList(`
achenbach addison adler adlerian ainsworth alzheimer alzheimers apgar asch asperger aspergers babinski bandura
barkley barlow baron barratt barre barthel bateson bayley beck beighton bender benson berne binet bion
borkovec bowen bowenian bowlby briggs broca brown burns buss capgras charcot clark columbia conners corsi
cotard crohn crohns cushing danlos davanloo derogatis diclemente diogenes dodson down dugas dunning edimburgo
edinburgh ehlers ekbom ellis epworth erickson erikson estocolmo eysenck fagerstrom fairburn foa folstein
fonagy frankl freud freudian gendlin gestalt gilbert glasgow goldberg gottman graves griffiths guillain
hamilton hashimoto hashimotos hayes hodgkin hoeksema hofmann holmes huntington jacobson jung jungian kabat
karpman katz kaufman kernberg kessler klein kleine kleinian klinefelter kohlberg kohs kohut koppitz korsakoff
kruger kubler kuyken lacan lacanian lawton lazarus leahy leiter lewy liebowitz likert linehan lipp luborsky
luria luscher lyme machover malan marlatt maslach maslow maudsley meniere milgram millon minnesota minuchin
montessori montgomery montreal munchausen myers neff neimeyer nolen osterrieth padesky padua parkinson
parkinsons pavlov peabody penn perls pfister piaget pittsburgh pomodoro premack prochaska rachman raven
raynaud raynauds rett rey rogerian rogers romberg rorschach rosenberg rotter ryle salkovskis satir schultz
schut seligman shapiro sheehan sjogren skinner socrates spence spielberger stanford stanley stockholm stroebe
stroop szondi teasdale tourette tourettes vanderbilt vineland vygotsky wechsler wells wernicke weschler
winnicott wisconsin wolpe woodcock worden yale yalom yerkes yesavage young zarit zimbardo zinn zulliger zung
`);
