title: {fr: Tajine tunisien au poulet, en: Tunisian chicken tajine}
aliases: [tajine jben, tajine djej, طاجين تونسي]
summary:
  fr: Un épais gâteau d’œufs, de poulet et de fromage cuit au four, coupé en carrés pour les repas de fête.
  en: A thick baked cake of eggs, chicken and cheese, cut into squares for celebration meals.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 80
frequency: everyday
occasions: [iftar, ceremony]
keeps: 2
goes_with: [tn-slata-mechouia, tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Tajine tunisien au poulet, en: Tunisian chicken tajine}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: pile, toppings: [square gold, lime yellow], finish: herbs}
ingredients:
  - 400 g chicken_breast | en dés | diced
  - 4 potato | en petits dés | finely diced
  - 8 egg
  - 130 g hard_cheese | râpé | grated
  - 1 onion | haché | chopped
  - 1 bunch parsley | haché | chopped
  - 2 tsp tabil
  - 1 tsp turmeric
  - 4 tbsp olive_oil
  - 1.5 baguette for_starch
  - 1 tsp salt
steps:
  - fr: Faites mijoter le poulet 15 min avec l’oignon, le tabil, le curcuma, le sel, un quart de l’huile et un fond d’eau, jusqu’à ce qu’il soit cuit à cœur.
    en: Simmer the chicken for 15 min with the onion, tabil, turmeric, salt, a quarter of the oil and a splash of water, until cooked through.
  - fr: Pendant ce temps, rissolez les pommes de terre 12 min dans le reste d’huile.
    en: Meanwhile, brown the potatoes in the remaining oil for 12 min.
  - fr: Laissez tiédir 10 min, puis mélangez le tout avec le persil, le fromage et les œufs à peine battus.
    en: Cool for 10 min, then mix it all with the parsley, cheese and barely beaten eggs.
  - fr: Versez dans un moule chemisé et cuisez 30 min au four préchauffé à 180 °C, jusqu’à ce que le centre résiste au doigt. Coupez en carrés.
    en: Pour into a lined tin and bake in a preheated oven at 180 °C for 30 min, until the centre resists a finger. Cut into squares.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
