import { WordList } from '../text/WordList';

/** People and places that instruments, diagnoses and methods are named after. */
export const EPONYMS = new WordList(`
abidin achenbach addenbrooke addison adler adlerian ainsworth alzheimer alzheimers antonovsky apgar asberg
asch asperger aspergers babinski bandura barkley barlow baron barratt barre barthel bateson bayley beck beery
beighton bender benson berne binet bion bleger bleuler borkovec bowen bowenian bowlby briggs broca
bronfenbrenner brown burns buss capgras cattell charcot clark cloninger columbia conners coopersmith corman
corsi cotard crohn crohns cushing danlos davanloo delis derogatis diclemente diogenes dodson dolto down dugas
dunning dweck edimburgo edinburgh ehlers ekbom ellis epworth erickson erikson estocolmo eysenck fagerstrom
fairburn ferenczi foa folstein fonagy frankl freud freudian fromm gendlin gestalt gilbert glasgow glasser
goldberg gottman graves griffiths guillain halstead hamilton hashimoto hashimotos hayes hayling hodgkin
hoeksema hofmann holmes horney huntington jacobson jaspers jung jungian kabat kanner karpman katz kaufman
kernberg kessler klein kleine kleinian klinefelter kohlberg kohs kohut koppitz korsakoff kraepelin kruger
kubler kuyken lacan lacanian lawton lazarus leahy leiter lewy liebowitz likert linehan lipp luborsky luria
luscher lyme machover malan marlatt maslach maslow maudsley meichenbaum meniere milgram millon minnesota
minuchin montessori montgomery montreal munchausen myers nardone neff neimeyer nolen osterrieth padesky padua
parkinson parkinsons pavlov peabody penn perls pfister piaget pichon pittsburgh pomodoro porges premack
prochaska rachman raven raynaud raynauds reitan rett rey ribot rivermead rogerian rogers romberg rorschach
rosenberg rotter ryle salkovskis satir schultz schut seligman selye shapiro sheehan sifneos sjogren skinner
socrates spence spielberger stanford stanley stockholm stroebe stroop sturge szondi teasdale thorndike
tourette tourettes vanderbilt vineland vygotsky wartegg watzlawick wechsler wells wernicke weschler winnicott
wisconsin wolpe woodcock worden yale yalom yerkes yesavage young zarit zimbardo zinn zulliger zung
`);
