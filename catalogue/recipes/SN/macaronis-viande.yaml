title: {fr: Macaronis à la viande, en: Macaroni with beef and onions}
summary:
  fr: Pâtes finies dans une sauce brune au bœuf et aux oignons, un dîner de semaine que réclament les enfants.
  en: Pasta finished in a brown beef and onion sauce, a weeknight dinner that children ask for.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
goes_with: [sn-sauce-kaani]
art: {vessel: enamel, plating: crown, base: macaroni gold, toppings: [meat, onion caramel]}
ingredients:
  - 400 g beef | en petits dés | finely diced
  - 3 tbsp vegetable_oil
  - 4 onion | émincés | sliced
  - 2 clove garlic | pilé | pounded
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 1 stock_cube
  - 0.5 tsp black_pepper
  - 350 g macaroni
steps:
  - fr: Faites bien roussir le bœuf dans l’huile, 8 min à feu vif. Couvrez-le d’eau et laissez-le mijoter 30 min à couvert et à feu doux.
    en: Brown the beef deeply in the oil, 8 min over high heat. Cover with water and simmer under a lid on low heat for 30 min.
  - fr: Malaxez les oignons avec l’ail, la moutarde, le vinaigre, le cube et le poivre. Ajoutez-les à la viande et laissez-les fondre 20 min à feu moyen, à découvert.
    en: Scrunch the onions with the garlic, mustard, vinegar, stock cube and pepper. Add them to the meat and cook them down, uncovered, over medium heat for 20 min.
  - fr: Pendant ce temps, cuisez les macaronis 7 min à l’eau bouillante et égouttez-les encore fermes.
    en: Meanwhile, boil the macaroni for 7 min and drain while still firm.
  - fr: Réservez la moitié de la sauce. Tournez les pâtes 3 min dans l’autre, sur feu doux, puis coiffez-les de la sauce réservée.
    en: Set half the sauce aside. Toss the pasta in the rest for 3 min on low heat, then top with the reserved sauce.
