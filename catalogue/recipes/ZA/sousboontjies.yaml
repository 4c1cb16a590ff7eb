title: {fr: Sousboontjies, en: Sousboontjies}
summary:
  fr: Haricots froids dans leur sauce aigre-douce, sortis du bocal pour accompagner les grillades.
  en: Cold beans in their own sweet-sour sauce, spooned from the jar to go with grills.
type: side
servings: 6
minutes: 150
frequency: sometimes
keeps: 4
freezes: true
advance:
  hours: 8
  fr: Faites tremper les haricots blancs une nuit dans de l’eau froide.
  en: Soak the white beans overnight in cold water.
art: {vessel: bowl, plating: pool, sauce: beans tan}
ingredients:
  - 250 g white_beans
  - 70 ml vinegar
  - 45 g sugar
  - 1 tsp mustard
  - salt
steps:
  - fr: Faites bouillir les haricots 10 min à feu vif dans une eau propre, puis 1 h à feu doux. Ne gardez qu’un fond de leur eau.
    en: Boil the beans hard in clean water for 10 min, then gently for 1 h. Keep only a little of their water.
  - fr: Ajoutez le vinaigre, le sucre, la moutarde et du sel et écrasez quelques haricots.
    en: Add the vinegar, sugar, mustard and salt and crush a few of the beans.
  - fr: Laissez mijoter 12 min, jusqu’à obtenir une sauce sirupeuse, puis refroidir 1 h.
    en: Simmer for 12 min, until the sauce is syrupy, then cool for 1 h.
