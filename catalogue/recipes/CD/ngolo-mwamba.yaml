title: {fr: Poisson fumé à la mwamba, en: Smoked fish in mwamba}
aliases: [ngolo ya kokauka]
summary:
  fr: Du silure fumé dans une sauce d’arachide à la ciboule, un classique des marmites familiales.
  en: Smoked catfish in a peanut sauce with spring onion, a classic of the family pot.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-fufu-mais-manioc, dish: {fr: Poisson fumé à la mwamba, en: Smoked fish in mwamba}, alternatives: [cd-chikwangue, ci-riz-blanc, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: smooth caramel, toppings: [smoked_fish]}
ingredients:
  - 320 g smoked_catfish
  - 110 g peanut_paste
  - 2 tomato
  - 1 onion
  - 4 spring_onion
  - 1 pinch nutmeg
  - 1 scotch_bonnet optional
  - 1 tbsp palm_oil
  - 700 ml water | pour la sauce | for the sauce
  - 170 g maize_flour for_starch
  - 170 g cassava_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Couvrez le silure fumé d’eau chaude 10 min, grattez sa peau et cassez-le en morceaux sans les arêtes.
    en: Cover the smoked catfish with hot water for 10 min, scrape its skin and break it into boneless pieces.
  - fr: Faites revenir l’oignon, les oignons verts et les tomates hachés 6 min dans l’huile de palme, puis versez la pâte d’arachide diluée dans l’eau de la sauce.
    en: Fry the chopped onion, spring onions and tomatoes for 6 min in the palm oil, then pour in the peanut paste thinned with the water for the sauce.
  - fr: Ajoutez le poisson, la muscade, le piment entier et du sel. Laissez frémir 28 min, jusqu’à ce que des yeux de gras apparaissent.
    en: Add the fish, nutmeg, whole Scotch bonnet and salt. Simmer for 28 min, until beads of fat appear.
  - fr: Pendant ce temps, faites bouillir la farine de maïs 10 min dans son eau en remuant, puis malaxez-y la farine de manioc 6 min pour finir le fufu.
    en: Meanwhile, boil the maize flour in its water for 10 min, stirring, then knead in the cassava flour for 6 min to finish the fufu.
    for_starch: true
