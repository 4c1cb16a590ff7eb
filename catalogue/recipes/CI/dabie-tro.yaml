title: {fr: Dabié-tro, en: Dabié-tro}
aliases: [sauce graine à l’arachide]
summary:
  fr: Noix de palme et arachide réunies dans une même sauce, spécialité des Agni d’Aboisso.
  en: Palm nut and peanut brought together in one sauce, a speciality of the Agni of Aboisso.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 2
freezes: true
starch: {side: cm-macabo-bouilli, dish: {fr: Dabié-tro, en: Dabié-tro}, alternatives: [ci-foutou-banane-nature, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: creamy rust red, toppings: [smoked_fish, chilli]}
ingredients:
  - 250 g palm_nut_pulp
  - 70 g peanut_paste
  - 300 g smoked_catfish | sans arêtes | bones removed
  - 1 onion
  - 2 tomato
  - 1 scotch_bonnet optional
  - 1.1 l water
  - 1 kg cocoyam for_starch
  - salt
steps:
  - fr: Cuisez la pâte d’arachide 10 min à feu doux avec un peu de l’eau, en remuant, jusqu’à ce qu’elle fonce.
    en: Stir the peanut paste with a little of the water over low heat for 10 min, until it darkens.
  - fr: Ajoutez la pulpe de noix de palme, le reste d’eau, puis l’oignon et les tomates mixés. Faites bouillir 20 min.
    en: Add the palm nut pulp, the rest of the water, then the blended onion and tomatoes. Boil for 20 min.
  - fr: Mettez le silure fumé lavé et le piment, salez et laissez la sauce se velouter 30 min à petit feu.
    en: Put in the washed smoked catfish and Scotch bonnet, season and let the sauce turn velvety over low heat for 30 min.
  - fr: Pendant ce temps, pelez les macabos et faites-les bouillir 25 min, jusqu’à ce qu’ils soient tendres à cœur. Servez-les sous la sauce.
    en: Meanwhile, peel the cocoyams and boil for 25 min, until tender right through. Serve them under the sauce.
    for_starch: true
