title: {fr: Boulettes de poisson en sauce, en: Fish balls in tomato sauce}
summary:
  fr: Maquereau poché, pilé aux herbes et roulé en boulettes, pour un déjeuner sans arêtes que les enfants réclament.
  en: Poached mackerel pounded with herbs and rolled into balls, a bone-free lunch that children ask for.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ci-attieke-nature, dish: {fr: Boulettes de poisson en sauce, en: Fish balls in tomato sauce}, alternatives: [ci-riz-blanc, ci-alloco-nature]}
art: {vessel: enamel, plating: beside, base: couscous cream, sauce: smooth red, toppings: [meatball gold, onion], finish: herbs}
ingredients:
  - 700 g mackerel | vidés | gutted
  - 1 egg
  - 50 g breadcrumbs
  - 3 clove garlic
  - 0.5 bunch parsley
  - 2 onion | hachés | chopped
  - 5 tomato | mixées | blended
  - 1 scotch_bonnet optional
  - 4 tbsp vegetable_oil
  - 500 g attieke for_starch
  - 0.5 tsp salt | pour les boulettes | for the fish balls
  - 0.5 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Pochez les maquereaux 8 min, laissez-les tiédir et retirez peau et arêtes.
    en: Poach the mackerel for 8 min, cool a little and remove the skin and bones.
  - fr: Pilez la chair avec l’ail, le persil et le sel. Liez avec l’œuf et la chapelure et roulez de petites boulettes.
    en: Pound the flesh with the garlic, parsley and salt. Bind with the egg and breadcrumbs and roll into small balls.
  - fr: Dorez-les 8 min dans l’huile, puis réservez-les et mettez dans la poêle les oignons, les tomates et le piment entier. Salez et laissez réduire 15 min.
    en: Brown them in the oil for 8 min, then set them aside and add the onions, tomatoes and whole Scotch bonnet. Season and reduce for 15 min.
  - fr: Réchauffez les boulettes 5 min dans la sauce sans les casser.
    en: Heat the fish balls in the sauce for 5 min without breaking them.
  - fr: Pendant ce temps, réchauffez l’attiéké 5 min à la vapeur et servez-le avec les boulettes.
    en: Meanwhile, steam the attiéké for 5 min and serve it with the fish balls.
    for_starch: true
