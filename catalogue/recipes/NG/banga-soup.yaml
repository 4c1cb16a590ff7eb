title: {fr: Sauce banga et starch, en: Banga soup with starch}
aliases: [oghwo amiedi, usi]
summary:
  fr: Silure dans un jus de noix de palme épicé, mangé avec une pâte jaune et élastique aux fêtes du Delta.
  en: Catfish in spiced palm fruit extract, eaten with stretchy yellow starch at Delta celebrations.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ng-starch, dish: {fr: Sauce banga, en: Banga soup}, alternatives: [ng-eba, ng-poundo, ng-pounded-yam, ng-amala, ng-semo, ng-akpu]}
art: {vessel: clay, plating: beside, base: ball gold, sauce: smooth rust red, toppings: [fish_steak, prawn]}
ingredients:
  - 400 g palm_nut_pulp
  - 800 g catfish | en darnes | in steaks
  - 150 g prawns
  - 1 scotch_bonnet optional
  - 2 tbsp ground_crayfish
  - 0.5 aidan_fruit
  - 2 tsp pepper_soup_spice | ou épices à banga | or banga spice
  - 15 g bitterleaf | lavées | washed
  - 300 g cassava_starch for_starch
  - 1 tbsp palm_oil for_starch
  - salt
steps:
  - fr: Détendez la pulpe de noix de palme avec deux fois son volume d’eau et faites-la bouillir 20 min à découvert, jusqu’à voir perler le gras rouge.
    en: Loosen the palm nut pulp with twice its volume of water and boil uncovered for 20 min, until red beads form on top.
  - fr: Arrosez le silure d’eau très chaude et grattez sa peau pour ôter le mucus.
    en: Pour very hot water over the catfish and scrape the slime from its skin.
  - fr: Ajoutez à la sauce le quatre-côtés, les épices à pepper soup, le piment pilé, la poudre de crevettes, du sel et le poisson. Laissez frémir 12 min sans remuer.
    en: Add the aidan fruit, pepper soup spice, pounded Scotch bonnet, ground crayfish, salt and fish to the pot. Simmer for 12 min without stirring.
  - fr: Ajoutez les crevettes et les feuilles de ndolé hachées pour 5 min, puis retirez le quatre-côtés.
    en: Add the prawns and chopped bitterleaf for 5 min, then remove the aidan fruit.
  - fr: Délayez l’amidon de manioc à froid dans une fois et demie son volume d’eau avec l’huile de palme. Tournez 8 min à feu moyen, jusqu’à obtenir une masse jaune et translucide.
    en: Mix the cassava starch with one and a half times its volume of cold water and the palm oil. Stir over medium heat for 8 min, to a yellow, translucent mass.
    for_starch: true
