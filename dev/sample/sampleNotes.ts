export type SampleTopic = 'panic' | 'mood' | 'work' | 'grief';

export interface SampleNote {
  report: string;
  observation: string;
  assessment: string;
  plan: string;
  tags: string[];
}

function createNote(
  report: string,
  observation: string,
  assessment: string,
  plan: string,
  ...tags: string[]
): SampleNote {
  return { report, observation, assessment, plan, tags };
}

/** Newest first. `{name}` stands for the patient's name. The text is fictional. */
export const SAMPLE_NOTES: Record<SampleTopic, SampleNote[]> = {
  panic: [
    createNote(
      '{name} sleeping better with a fixed wake time, about 6.5 h. Two panic episodes at work, both shorter. Argued with her sister Marta on Sunday.',
      'Calm, organized speech. Kept the diary all week.',
      'Sleep is improving and panic episodes are shorter.',
      'Begin interoceptive exposure; keep the sleep diary.',
      'panic',
      'sleep',
    ),
    createNote(
      'Reviewed the holidays. Stayed through a crowded dinner without leaving the table.',
      'Brighter affect, good eye contact.',
      'Avoidance is decreasing in familiar settings.',
      'Try one short bus trip alone; bring the thought record.',
      'exposure',
    ),
    createNote(
      'Early insomnia on four nights, checks her pulse in bed.',
      'Tired, speaks quickly when describing symptoms.',
      'Insomnia is maintained by late screen use and an irregular wake time.',
      'Fixed wake time; phone outside the bedroom.',
      'sleep',
    ),
    createNote(
      'One attack in the supermarket queue. Used slow breathing and finished shopping.',
      'Engaged; completed the thought record.',
      'Beginning to read body sensations as harmless.',
      'Build the exposure ladder together.',
      'panic',
    ),
    createNote(
      'Worried about having another attack in the team meeting, so joined by phone.',
      'Tense posture, attentive.',
      'Safety behaviors maintain the fear.',
      'List safety behaviors and drop the easiest one.',
      'panic',
      'work',
    ),
  ],
  mood: [
    createNote(
      '{name} went to class four days out of five and met a friend on Saturday.',
      'More spontaneous speech, smiled several times.',
      'Activity is lifting mood.',
      'Add one enjoyable activity on weekdays.',
      'activation',
    ),
    createNote(
      'Low energy in the mornings. Skipped two planned walks and felt guilty.',
      'Quiet, slow to start, then engaged.',
      'Self-criticism follows missed goals.',
      'Halve the goals; note one thing done each day.',
      'mood',
    ),
    createNote(
      'Talked about feeling like a burden at home. Denies thoughts of self-harm.',
      'Tearful at times, coherent.',
      'Low mood with preserved hope.',
      'Review the safety plan; start an activity log.',
      'mood',
      'family',
    ),
  ],
  work: [
    createNote(
      '{name} said no to an extra project and nothing bad followed. No insomnia since changing shifts.',
      'Relaxed, reflective.',
      'Boundaries at work are holding.',
      'Keep two evenings free of e-mail.',
      'boundaries',
    ),
    createNote(
      'Ruminating after a tense review with the manager. Headaches most afternoons.',
      'Restless, rubbed temples.',
      'Perfectionism drives overwork.',
      'Fifteen minutes of worry time a day.',
      'work',
      'rumination',
    ),
    createNote(
      'Worked through both weekend days. Irritable with family.',
      'Fatigued but cooperative.',
      'Early signs of burnout.',
      'Track hours and energy for a week.',
      'work',
    ),
  ],
  grief: [
    createNote(
      '{name} sorted the first box of letters and cried, then felt lighter.',
      'Sad, steady voice.',
      'Approaching reminders instead of avoiding them.',
      'Write the unsent letter.',
      'grief',
    ),
    createNote(
      'The anniversary is next month. Has been avoiding the old neighborhood.',
      'Subdued, long pauses.',
      'Anticipation of the date raises distress.',
      'Plan the day with a friend.',
      'grief',
      'family',
    ),
  ],
};
