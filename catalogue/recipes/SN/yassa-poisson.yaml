title: {fr: Yassa au poisson, en: Fish yassa}
aliases: [yassa jën, yassa dieune]
summary:
  fr: Poisson grillé puis couché dans des oignons au citron vert, le yassa des jours ordinaires.
  en: Grilled fish laid in lime-sharp onions, the everyday yassa.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
goes_with: [sn-sauce-kaani, sn-bissap]
starch: {side: sn-riz-blanc, dish: {fr: Yassa au poisson, en: Fish yassa}, alternatives: [gn-fonio-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion gold, toppings: [fish, lime, chilli]}
ingredients:
  - 800 g sea_bream | petites, écaillées et vidées | small, scaled and gutted
  - 3 lime
  - 3 clove garlic | écrasé | crushed
  - 0.5 tsp black_pepper
  - 5 onion | émincés | sliced
  - 1 tbsp mustard
  - 4 tbsp vegetable_oil
  - 1 scotch_bonnet optional
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Entaillez les dorades et frottez-les d’ail, de poivre, de sel et d’un tiers du jus des citrons verts. Malaxez les oignons avec le reste du jus et la moutarde. Attendez 15 min.
    en: Slash the bream and rub with the garlic, pepper, salt and a third of the lime juice. Work the remaining juice and the mustard into the onions. Leave for 15 min.
  - fr: Faites compoter les oignons 20 min dans l’huile à feu moyen avec le piment entier, en mouillant d’un peu d’eau dès qu’ils attachent.
    en: Stew the onions in the oil with the whole Scotch bonnet over medium heat for 20 min, adding a little water whenever they catch.
  - fr: Pendant ce temps, versez le riz lavé dans une fois et demie son volume d’eau bouillante salée et cuisez-le 18 min à couvert, à feu doux.
    en: Meanwhile, tip the washed rice into one and a half times its volume of boiling salted water and cook it, covered, on low heat for 18 min.
    for_starch: true
  - fr: Pendant ce temps, grillez le poisson 6 min par face, jusqu’à ce que la chair se détache de l’arête.
    en: Meanwhile, grill the fish for 6 min a side, until the flesh comes away from the bone.
  - fr: Enfouissez le poisson sous les oignons et laissez cuire à couvert 5 min à feu doux.
    en: Bury the fish under the onions and cook, covered, for 5 min on low heat.
