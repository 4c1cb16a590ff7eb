title: {fr: Akple et abobi tadi, en: Akple with abobi tadi}
aliases: [akple, abobitadi]
summary:
  fr: Pâte de maïs et sauce crue aux anchois séchés grillés, le repas rapide de la côte de Keta.
  en: Maize dumpling and a raw sauce with toasted dried anchovies, the quick meal of the Keta coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 1
starch: {side: gh-akple, dish: {fr: Abobi tadi, en: Abobi tadi}, alternatives: [gh-banku, gh-kenkey]}
art: {vessel: clay, plating: beside, base: ball white, sauce: chunky red, toppings: [small_fish, onion]}
ingredients:
  - 280 g maize_flour for_starch
  - 200 g cassava_dough for_starch
  - 950 ml water for_starch
  - 100 g dried_small_fish | anchois, étêtés | anchovies, heads removed
  - 4 tomato
  - 4 shallot
  - 1 scotch_bonnet optional
  - 1 tbsp palm_oil
  - 0.5 tsp salt for_starch
  - salt
steps:
  - fr: Rincez les petits poissons séchés et grillez-les 5 min dans une poêle sèche.
    en: Rinse the small dried fish and toast in a dry pan for 5 min.
  - fr: Pendant ce temps, dissolvez la pâte de manioc dans l’eau salée et amenez à ébullition en tournant. Ajoutez la farine de maïs d’un coup et battez 15 min à feu doux.
    en: Meanwhile, dissolve the cassava dough in the salted water and stir to the boil. Add the maize flour all at once and beat on low for 15 min.
    for_starch: true
  - fr: Broyez le piment, les échalotes et les tomates avec du sel, puis mêlez-y les poissons et l’huile de palme.
    en: Grind the Scotch bonnet, shallots and tomatoes with salt, then stir in the fish and palm oil.
  - fr: Façonnez l’akple en boules et posez-les au bord du plat de sauce.
    en: Shape the akple into balls and set them at the edge of the dish of sauce.
    for_starch: true
