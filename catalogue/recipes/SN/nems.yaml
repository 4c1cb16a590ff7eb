title: {fr: Nems dakarois, en: Dakar spring rolls}
aliases: [nem]
summary:
  fr: Rapportés d’Indochine par les familles de tirailleurs, ces rouleaux au bœuf et aux crevettes ouvrent les repas de fête.
  en: Brought back from Indochina by soldiers’ families, these beef and prawn rolls open festive meals.
type: starter
servings: 6
minutes: 100
frequency: sometimes
occasions: [ceremony, iftar, christmas]
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [roll gold, leaves light_green, mint]}
ingredients:
  - 60 g rice_vermicelli
  - 15 g dried_mushrooms | noirs | wood ear
  - 250 g minced_beef
  - 150 g prawns | décortiquées et hachées | peeled and chopped
  - 1 carrot | râpée | grated
  - 1 onion | haché fin | finely chopped
  - 1 egg
  - 0.5 tsp black_pepper
  - 180 g rice_paper
  - 700 ml vegetable_oil for_frying
  - 1 lettuce
  - 0.5 bunch mint
  - 0.75 tsp salt
steps:
  - fr: Trempez les vermicelles de riz et les champignons séchés 15 min dans l’eau chaude, essorez-les et hachez-les.
    en: Soak the rice vermicelli and dried mushrooms in hot water for 15 min, squeeze dry and chop.
  - fr: Mêlez-les au bœuf haché, aux crevettes, à la carotte, à l’oignon, à l’œuf, au poivre et au sel.
    en: Mix them with the minced beef, prawns, carrot, onion, egg, pepper and salt.
  - fr: Ramollissez chaque galette de riz dans l’eau tiède, posez un doigt de farce, rabattez les côtés et roulez serré.
    en: Soften each rice paper in warm water, add a finger of filling, fold in the sides and roll tightly.
  - fr: Faites frire dans l’huile à 165 °C, 8 min par fournée, sans que les nems se touchent, jusqu’à ce qu’ils soient croustillants et cuits à cœur.
    en: Fry in the oil at 165 °C for 8 min per batch, without letting them touch, until crisp and cooked through.
  - fr: Mangez-les enroulés dans une feuille de laitue avec de la menthe.
    en: Eat them wrapped in a lettuce leaf with some mint.
