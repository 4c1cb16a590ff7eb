title: {fr: Mlenda, en: Mlenda}
summary:
  fr: Sauce filante de gombos, de feuilles de courge et d’arachide, mangée avec l’ugali de sorgho autour de Dodoma.
  en: A slippery relish of okra, pumpkin leaves and peanuts, eaten with sorghum ugali around Dodoma.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
starch: {side: tz-ugali-wa-mtama, dish: {fr: Mlenda, en: Mlenda}, alternatives: [ke-ugali]}
art: {vessel: enamel, plating: beside, base: ball tan, sauce: okra green}
ingredients:
  - 250 g okra | en fines rondelles | thinly sliced
  - 250 g pumpkin_leaves | effilées, ciselées | strung and shredded
  - 400 ml water
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 1 pinch bicarbonate | à la place du magadi | in place of magadi soda
  - 70 g peanut_flour
  - 340 g sorghum_flour for_starch
  - salt
steps:
  - fr: Faites bouillir les gombos et les feuilles de courge 10 min dans l’eau, avec le bicarbonate et du sel.
    en: Boil the okra and pumpkin leaves for 10 min in the water, with the bicarbonate and salt.
  - fr: Ajoutez la poudre d’arachide et battez 8 min à feu doux, jusqu’à ce que la sauce s’étire en fils.
    en: Sprinkle in the ground peanuts and beat over low heat for 8 min, until the relish pulls into threads.
  - fr: Pendant ce temps, fouettez un peu de farine de sorgho dans l’eau, portez à ébullition, ajoutez le reste et tournez 12 min en pâte ferme.
    en: Meanwhile, whisk a little sorghum flour into the water, bring to the boil, add the rest and stir for 12 min to a firm dough.
    for_starch: true
