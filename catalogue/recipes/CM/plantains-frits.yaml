title: {fr: Plantains frits, en: Fried plantains}
aliases: [frites de plantain]
summary:
  fr: Tranches de plantain mûr dorées à l’huile, pour le poisson braisé, le poulet ou le ndolè.
  en: Slices of ripe plantain browned in oil, for grilled fish, chicken or ndolè.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [plantain gold]}
ingredients:
  - 4 ripe_plantain | à peau tachée de noir | with black-spotted skins
  - 500 ml vegetable_oil for_frying
  - 0.25 tsp salt
steps:
  - fr: Épluchez les plantains, tranchez-les en biais de l’épaisseur d’un doigt et poudrez-les de sel.
    en: Skin the plantains, slice them on the slant as thick as a finger and dust with the salt.
  - fr: Faites-les frire dans l’huile à 175 °C, 5 min par fournée, sans les serrer et en les retournant dès que les bords brunissent.
    en: Fry them in the oil at 175 °C for 5 min per batch, well spaced, turning them as soon as the edges brown.
  - fr: Sortez-les à l’écumoire et posez-les sur du papier absorbant.
    en: Lift them out with a slotted spoon on to kitchen paper.
