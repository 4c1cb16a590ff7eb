title: {fr: Kochari, en: Koshari}
aliases: [koshary, kushari, كشري]
summary:
  fr: Riz, lentilles et pâtes sous une sauce tomate vinaigrée et des oignons frits, le déjeuner de tout Le Caire.
  en: Rice, lentils and pasta under vinegary tomato sauce and fried onions, lunch for the whole of Cairo.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 80
frequency: everyday
keeps: 1
goes_with: [eg-salata-baladi, eg-roz-bel-laban]
art: {vessel: bowl, plating: crown, base: macaroni tan, toppings: [onion brown, chickpeas, tomato]}
ingredients:
  - 200 g lentils | brunes | brown
  - 250 g short_grain_rice
  - 200 g macaroni | courts | short
  - 4 onion | en fines lamelles | thinly sliced
  - 1 tin tinned_chickpeas
  - 2 tin tinned_tomatoes | mixées | blended
  - 6 clove garlic | hachées | chopped
  - 3 tbsp vinegar
  - 1 tbsp cumin
  - 1 tsp chilli_powder optional
  - 120 ml vegetable_oil
  - salt
steps:
  - fr: Faites brunir les oignons 20 min dans l’huile à feu moyen-vif. Étalez-les sur du papier pour qu’ils croustillent et gardez l’huile.
    en: Brown the onions in the oil over medium-high heat for 20 min. Spread on paper to crisp and keep the oil.
  - fr: Pendant ce temps, cuisez les lentilles 15 min à l’eau ; égouttez-les encore fermes.
    en: Meanwhile, boil the lentils for 15 min; drain while still firm.
  - fr: Réunissez les lentilles, le riz rincé, du sel et la moitié du cumin et de l’huile gardée. Couvrez d’eau d’un doigt et cuisez 20 min à feu doux, couvercle fermé.
    en: Combine the lentils, rinsed rice, salt and half the cumin and reserved oil. Cover with water by a finger and cook over low heat for 20 min, lid on.
  - fr: Pendant ce temps, faites blondir l’ail dans le reste d’huile, déglacez au vinaigre et ajoutez les tomates, le piment, du sel et le reste de cumin, puis laissez réduire 15 min. Faites bouillir les macaronis 10 min à côté.
    en: Meanwhile, lightly brown the garlic in the remaining oil, splash in the vinegar and add the tomatoes, chilli, salt and remaining cumin, then reduce for 15 min. Boil the macaroni alongside for 10 min.
  - fr: Superposez dans les bols les macaronis, le riz aux lentilles, la sauce, les pois chiches réchauffés et les oignons.
    en: Layer the bowls with macaroni, lentil rice, sauce, warmed chickpeas and onions.
