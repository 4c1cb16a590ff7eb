title: {fr: Thiou au yaboy, en: Yaboy thiou}
aliases: [cuu yaboy, thiou dieune]
summary:
  fr: Sardinelles frites et sauce tomate aux oignons sur du riz blanc, un déjeuner de semaine à petit prix.
  en: Fried sardinella and a tomato and onion sauce over white rice, a cheap weekday lunch.
type: main
meals: [lunch]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
goes_with: [sn-beugueudj, sn-sauce-kaani]
starch: {side: sn-riz-blanc, dish: {fr: Thiou au yaboy, en: Yaboy thiou}, alternatives: [sn-thiere-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion rust, toppings: [fish, carrot]}
ingredients:
  - 700 g sardine | yaboy, écaillées et vidées | yaboy, scaled and gutted
  - 5 tbsp vegetable_oil
  - 4 onion | émincés | sliced
  - 3 tbsp tomato_paste
  - 2 clove garlic | pilé | pounded
  - 0.5 tsp black_pepper
  - 2 carrot | en rondelles | sliced
  - 1 scotch_bonnet optional
  - 500 ml water | pour la sauce | for the sauce
  - 1 tbsp vinegar
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Entaillez les sardines, salez-les et épongez-les. Dorez-les 4 min par face dans l’huile bien chaude, puis posez-les sur une assiette.
    en: Slash the sardines, salt them and pat them dry. Brown them in the hot oil for 4 min a side, then move them to a plate.
  - fr: Dans la même huile, laissez fondre les oignons 8 min avec le concentré de tomate, l’ail et le poivre.
    en: In the same oil, soften the onions for 8 min with the tomato purée, garlic and pepper.
  - fr: Ajoutez l’eau, les carottes, le piment entier et du sel, et faites réduire 20 min à feu moyen, jusqu’à ce que l’huile reparaisse.
    en: Add the water, carrots, whole Scotch bonnet and salt, and reduce over medium heat for 20 min, until the oil reappears.
  - fr: Pendant ce temps, lavez le riz brisé et laissez-le boire une fois et demie son volume d’eau salée, 18 min à feu doux, marmite fermée.
    en: Meanwhile, wash the broken rice and let it take up one and a half times its volume of salted water, 18 min on low heat in a closed pot.
    for_starch: true
  - fr: Versez le vinaigre dans la sauce et réchauffez-y les poissons 3 min, sans remuer.
    en: Add the vinegar to the sauce and warm the fish in it for 3 min, without stirring.
