title: {fr: Maâkouda au fromage, en: Cheese maakouda}
aliases: [maaqouda, معقودة]
summary:
  fr: Palets de pomme de terre au persil et au fromage, frits pour accompagner la soupe du ftour dans l’Ouest.
  en: Potato cakes with parsley and cheese, fried to go with the iftar soup in the west.
type: starter
servings: 4
minutes: 60
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [patty gold, lime yellow]}
ingredients:
  - 600 g potato
  - 60 g hard_cheese | râpé | grated
  - 1 egg
  - 2 clove garlic | râpées | grated
  - 0.5 bunch parsley | haché | chopped
  - 40 g wheat_flour
  - 300 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Cuisez les pommes de terre 25 min à l’eau dans leur peau, pelez-les et écrasez-les.
    en: Boil the potatoes in their skins for 25 min, peel and mash them.
  - fr: Quand la purée ne fume plus, ajoutez fromage, œuf, ail, persil et sel.
    en: Once the mash stops steaming, add the cheese, egg, garlic, parsley and salt.
  - fr: Modelez des palets épais d’un doigt et farinez-les.
    en: Mould finger-thick cakes and coat them in the flour.
  - fr: Saisissez-les 2 min par face et par fournée dans l’huile à 180 °C, sans les bouger avant qu’une croûte se forme. Égouttez bien.
    en: Fry in the oil at 180 °C for 2 min a side per batch, not moving them until a crust forms. Drain well.
