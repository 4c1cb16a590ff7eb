title: {fr: Biékosseu, en: Biékosseu}
aliases: [biokosseu, biécosseu]
summary:
  fr: Poisson en bouillon et purée d’aubergine très pimentée, le plat des Attié, avec du plantain écrasé.
  en: Fish in broth with a fiery garden egg purée, the dish of the Attié people, with mashed plantain.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 2
freezes: true
starch: {side: ci-foufou-nature, dish: {fr: Biékosseu, en: Biékosseu}, alternatives: [ci-foutou-banane-nature, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: mash gold, sauce: chunky orange red, toppings: [fish_steak, chilli, aubergine cream]}
ingredients:
  - 800 g capitaine | en darnes | in steaks
  - 6 african_aubergine
  - 3 tomato
  - 1 onion
  - 2 scotch_bonnet
  - 10 g njangsa
  - 15 g guedj
  - 2 tbsp palm_oil
  - 700 ml water
  - 4 ripe_plantain for_starch | fermes | firm
  - salt
steps:
  - fr: Cuisez les aubergines, les tomates, l’oignon et les piments 15 min dans l’eau avec le poisson fermenté.
    en: Cook the aubergines, tomatoes, onion and Scotch bonnets in the water with the fermented fish for 15 min.
  - fr: Grillez l’akpi 3 min à sec, écrasez-le avec les tomates et l’oignon cuits et remettez dans le bouillon. Réservez aubergines et piments.
    en: Dry-toast the njangsa for 3 min, grind it with the cooked tomatoes and onion and return to the broth. Set the aubergines and chillies aside.
  - fr: Salez, ajoutez le capitaine et pochez-le 20 min à tout petit feu.
    en: Season, add the Nile perch and poach it for 20 min over the lowest heat.
  - fr: Pendant ce temps, faites bouillir les plantains pelés 18 min et écrasez-les sans les rendre élastiques, pour les servir à côté du poisson.
    en: Meanwhile, boil the peeled plantains for 18 min and mash them, stopping before they turn stretchy, to serve beside the fish.
    for_starch: true
  - fr: Broyez les aubergines et les piments avec l’huile de palme. Déposez cette purée sur le poisson et arrosez de bouillon.
    en: Grind the aubergines and chillies with the palm oil. Spoon this purée onto the fish and moisten with broth.
