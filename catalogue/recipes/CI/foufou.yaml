title: {fr: Foufou de banane, en: Plantain foufou with red oil}
aliases: [foufou, foufou banane]
summary:
  fr: Plantain écrasé à l’huile rouge, friable et doux, avec un bouillon de poisson fumé et de crabe.
  en: Plantain mashed with red palm oil, crumbly and sweet, with a broth of smoked fish and crab.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
festive: true
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ci-foufou-nature, dish: {fr: Sauce claire au poisson fumé, en: Smoked fish sauce claire}, alternatives: [ci-foutou-banane-nature, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: ball orange, sauce: clear rust, toppings: [smoked_fish, crab, aubergine cream]}
ingredients:
  - 5 ripe_plantain for_starch | juste jaunes | just yellow
  - 4 tbsp palm_oil for_starch
  - 250 g smoked_fish | sans peau ni arêtes | skinned and boned
  - 2 crab optional | nettoyés | cleaned
  - 4 african_aubergine
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 900 ml water
  - salt
steps:
  - fr: Réunissez dans l’eau salée les crabes, le poisson fumé, les aubergines, les tomates, l’oignon et le piment. Faites bouillir 20 min.
    en: Put the crabs, smoked fish, aubergines, tomatoes, onion and Scotch bonnet in the salted water. Boil for 20 min.
  - fr: Écrasez les tomates, l’oignon et la moitié des aubergines, remettez-les dans la marmite et laissez réduire 20 min.
    en: Crush the tomatoes, onion and half the aubergines, put them back and let the broth reduce for 20 min.
  - fr: Pendant ce temps, pelez les plantains, retirez leur cœur à graines noires et cuisez-les 20 min à l’eau.
    en: Meanwhile, peel the plantains, cut out their black-seeded cores and boil them for 20 min.
    for_starch: true
  - fr: Écrasez-les au mortier en tournant, sans frapper, avec l’huile de palme et du sel, jusqu’à obtenir une couleur orange uniforme.
    en: Mash them in a mortar with the palm oil and salt, grinding rather than pounding, until evenly orange.
    for_starch: true
  - fr: Moulez en boules et servez avec le bouillon et sa garniture.
    en: Mould into balls and serve with the broth and everything in it.
    for_starch: true
