title: {fr: Ofe onugbu, en: Ofe onugbu}
aliases: [bitterleaf soup, sauce aux feuilles amères]
summary:
  fr: Sauce igbo aux feuilles amères, liée au taro et parfumée à l’ogiri, de tous les mariages d’Anambra.
  en: Igbo bitterleaf soup thickened with taro and scented with ogiri, found at every Anambra wedding.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ng-akpu, dish: {fr: Ofe onugbu, en: Ofe onugbu}, alternatives: [ng-eba, ng-pounded-yam, ng-poundo, ng-semo, ng-amala, ng-wheat-swallow]}
advance:
  hours: 8
  fr: Faites tremper le stockfisch dans de l’eau froide, au réfrigérateur.
  en: Soak the stockfish in cold water in the fridge.
art: {vessel: calabash, plating: beside, base: ball white, sauce: smooth gold orange, toppings: [meat, leaves dark_green]}
ingredients:
  - 120 g bitterleaf | lavées | washed
  - 300 g taro
  - 600 g beef_on_bone
  - 80 g stockfish | sans arêtes | bones removed
  - 4 tbsp palm_oil
  - 2 tsp ogiri
  - 2 tbsp ground_crayfish
  - 1 scotch_bonnet optional | pilé | pounded
  - 750 g cassava_dough for_starch
  - salt
steps:
  - fr: Couvrez généreusement d’eau le bœuf et le stockfisch, salez et laissez cuire 1 h 10 à petits bouillons.
    en: Cover the beef and stockfish generously with water, season and let them bubble gently for 1 h 10.
  - fr: Pendant ce temps, faites bouillir le taro 30 min dans sa peau, pelez-le et pilez-le. Blanchissez les feuilles de ndolé 5 min et rincez-les ; elles doivent être à peine amères.
    en: Meanwhile, boil the taro in its skin for 30 min, then peel and pound it. Blanch the bitterleaf for 5 min and rinse; it should be barely bitter.
  - fr: Ajoutez au bouillon l’huile de palme, l’ogiri, le piment, la poudre de crevettes et le taro par petites boules. Cuisez 15 min, jusqu’à ce qu’il ait fondu, puis 8 min avec les feuilles.
    en: Add the palm oil, ogiri, Scotch bonnet, ground crayfish and small lumps of taro to the broth. Cook for 15 min, until they melt, then for 8 min with the leaves.
  - fr: Pendant ce temps, pochez la pâte de manioc en grosses boules 10 min, pilez-la, pochez-la encore 10 min et pilez de nouveau jusqu’à ce que cet akpu soit lisse.
    en: Meanwhile, boil the cassava dough in large balls for 10 min, pound it, boil for another 10 min and pound again until this akpu is smooth.
    for_starch: true
