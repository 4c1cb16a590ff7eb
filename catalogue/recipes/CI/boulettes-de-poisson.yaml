title: {fr: Boulettes de poisson en sauce, en: Fish balls in tomato sauce}
summary:
  fr: Maquereau poché, pilé aux herbes et roulé en boulettes, pour un déjeuner sans arêtes que les enfants réclament.
  en: Poached mackerel pounded with herbs and rolled into balls, a bone-free lunch that children ask for.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
art: {vessel: enamel, plating: beside, base: couscous cream, sauce: smooth red, toppings: [meatball gold, onion], finish: herbs}
ingredients:
  - 700 g mackerel | vidés | gutted
  - 1 egg
  - 50 g breadcrumbs
  - 3 clove garlic
  - 0.5 bunch parsley
  - 2 onion | hachés | chopped
  - 5 tomato | mixées | blended
  - 1 scotch_bonnet
  - 4 tbsp vegetable_oil
  - 500 g attieke
  - salt
steps:
  - fr: Pochez les maquereaux 8 min, laissez-les tiédir et retirez peau et arêtes.
    en: Poach the mackerel for 8 min, cool a little and remove the skin and bones.
  - fr: Pilez la chair avec l’ail, le persil et du sel. Liez avec l’œuf et la chapelure et roulez de petites boulettes.
    en: Pound the flesh with the garlic, parsley and salt. Bind with the egg and breadcrumbs and roll into small balls.
  - fr: Dorez-les 8 min dans l’huile, puis réservez-les et mettez dans la poêle les oignons, les tomates et le piment entier. Salez et laissez réduire 15 min.
    en: Brown them in the oil for 8 min, then set them aside and add the onions, tomatoes and whole Scotch bonnet. Season and reduce for 15 min.
  - fr: Réchauffez les boulettes 5 min dans la sauce sans les casser et accompagnez de l’attiéké, passé 5 min à la vapeur.
    en: Heat the fish balls in the sauce for 5 min without breaking them and serve with the attiéké, steamed for 5 min.
