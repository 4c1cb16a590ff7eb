title: {fr: Salade marocaine, en: Moroccan chopped salad}
aliases: [chlada, chlada maticha, شلاضة, سلطة مغربية]
summary:
  fr: Tomates, concombre et oignon en tout petits dés, posés à côté du tajine chaque midi.
  en: Tomatoes, cucumber and onion in tiny dice, set beside the tagine every lunchtime.
type: starter
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, base: salad red, toppings: [tomato, cucumber, onion purple], finish: herbs}
ingredients:
  - 4 tomato | fermes | firm
  - 1 cucumber
  - 1 red_onion
  - 0.5 bunch parsley
  - 1 tbsp vinegar
  - 2 tbsp olive_oil
  - 0.5 tsp cumin
  - salt
steps:
  - fr: Pelez et épépinez les tomates et le concombre, puis coupez-les en dés pas plus gros qu’un pois.
    en: Peel and seed the tomatoes and cucumber, then cut them into pea-sized dice.
  - fr: Hachez l’oignon et le persil plus fin encore et mêlez le tout.
    en: Chop the onion and parsley finer still and mix everything.
  - fr: Assaisonnez de vinaigre, d’huile, de cumin et de sel juste avant de servir dans des soucoupes.
    en: Dress with the vinegar, oil, cumin and salt just before serving in saucers.
