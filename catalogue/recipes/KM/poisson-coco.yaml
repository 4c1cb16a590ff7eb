title: {fr: Poisson en sauce coco, en: Fish in coconut sauce}
aliases: [poisson au coco comorien]
summary:
  fr: Poisson d’abord frit, puis réchauffé dans une sauce de coco au cumin et au curcuma, pour le riz de tous les jours.
  en: Fish fried first, then warmed in a coconut sauce with cumin and turmeric, for the daily rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
goes_with: [km-poutou]
starch: {side: tz-wali-mweupe, dish: {fr: Poisson en sauce coco, en: Fish in coconut sauce}, alternatives: [tz-wali-wa-nazi, st-banana-cozida]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy yellow, toppings: [fish_steak, lime]}
ingredients:
  - 550 g fresh_tuna | en darnes | in steaks
  - 2 tbsp vegetable_oil
  - 1 onion
  - 3 clove garlic
  - 1 tsp cumin
  - 0.5 tsp turmeric
  - 2 tomato | concassées | chopped
  - 300 ml coconut_milk
  - 1 lime
  - 320 g rice for_starch
  - salt
steps:
  - fr: Salez le thon et faites-le bien croûter dans l’huile, 3 min par face. Sortez-le.
    en: Salt the tuna and give it a good crust in the oil, 3 min a side. Take it out.
  - fr: Pilez l’oignon et l’ail avec le cumin et le curcuma. Faites frire cette pâte 8 min dans la même marmite avec les tomates.
    en: Pound the onion and garlic with the cumin and turmeric. Fry this paste in the same pot for 8 min with the tomatoes.
  - fr: Pendant ce temps, laissez le riz boire le double de son volume d’eau salée, 18 min à couvert.
    en: Meanwhile, let the rice absorb double its volume of salted water, 18 min under a lid.
    for_starch: true
  - fr: Versez le lait de coco sur les tomates, remettez le poisson et laissez frémir 10 min sans couvrir. Acidulez de citron vert.
    en: Pour the coconut milk onto the tomatoes, return the fish and simmer for 10 min uncovered. Sharpen with the lime.
  - fr: Servez sur le riz.
    en: Serve on the rice.
    for_starch: true
