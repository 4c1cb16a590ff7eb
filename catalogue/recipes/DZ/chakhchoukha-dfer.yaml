title: {fr: Chakhchoukha dfer, en: Chakhchoukha dfer}
aliases: [chakhchoukha de Constantine, chakhchoukhat edfar, شخشوخة الظفر]
summary:
  fr: À Constantine, la galette est pincée en miettes grandes comme l’ongle, passée à la vapeur et beurrée pour les fêtes.
  en: In Constantine the flatbread is pinched into fingernail-sized flakes, steamed and buttered for feasts.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
frequency: regional
occasions: [ceremony, eid_fitr]
keeps: 2
goes_with: [ma-lben]
art: {vessel: enamel, plating: crown, base: couscous orange, toppings: [meat, egg, chickpeas]}
ingredients:
  - 500 g fine_semolina
  - 900 g beef_on_bone | en morceaux | in pieces
  - 2 onion | mixés | blended
  - 3 clove garlic | pilées | crushed
  - 2 tbsp tomato_paste
  - 2 tsp paprika
  - 1 tsp black_pepper
  - 1 tin tinned_chickpeas | égouttés | drained
  - 60 g butter
  - 3 egg
  - 1.5 tsp salt | pour la sauce | for the sauce
  - 1 tsp salt | pour la pâte | for the dough
steps:
  - fr: Faites revenir le bœuf 10 min dans un tiers du beurre avec oignons, ail, concentré de tomate, paprika, poivre et sel. Couvrez d’eau largement et cuisez 1 h 40.
    en: Fry the beef in a third of the butter for 10 min with the onions, garlic, tomato purée, paprika, pepper and salt. Cover amply with water and cook for 1 h 40.
  - fr: Pendant ce temps, pétrissez la semoule avec la moitié de son poids d’eau salée pour obtenir une pâte ferme. Étalez des disques de 2 mm, cuisez-les 1 min par face sans les colorer et pincez-les en éclats de 1 cm.
    en: Meanwhile, knead the semolina with half its weight of salted water to a firm dough. Roll 2 mm discs, griddle for 1 min a side without colouring and pinch into 1 cm flakes.
  - fr: Ajoutez les pois chiches à la sauce. Humectez les éclats et cuisez-les 20 min à la vapeur ; faites durcir les œufs.
    en: Add the chickpeas to the sauce. Dampen the flakes and steam them for 20 min; hard-boil the eggs.
  - fr: Mélangez les éclats au reste du beurre, faites-leur absorber de la sauce 5 min à feu doux et coiffez de viande et d’œufs.
    en: Toss the flakes with the remaining butter, let them absorb sauce over low heat for 5 min and top with the meat and eggs.
