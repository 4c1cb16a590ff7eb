title: {fr: Loko aux œufs brouillés, en: Loko with scrambled eggs}
aliases: [aloco malien]
summary:
  fr: Plantain frit et œufs brouillés à la tomate, un petit plat du soir en ville.
  en: Fried plantain with eggs scrambled with tomato, a quick evening dish in town.
type: main
meals: [dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
art: {vessel: plate, plating: beside, base: omelette, toppings: [plantain, tomato]}
ingredients:
  - 4 ripe_plantain | à peau tachée de noir | with black-spotted skins
  - 500 ml vegetable_oil for_frying
  - 3 shallot | émincées | sliced
  - 2 tomato | en dés | diced
  - 1 green_chilli optional | haché | chopped
  - 6 egg
  - salt
steps:
  - fr: Pelez les plantains, coupez-les en rondelles, salez-les et faites-les frire dans l’huile à 175 °C, 7 min par fournée, jusqu’à obtenir un brun roux.
    en: Peel the plantains, slice them into rounds, salt them and fry in the oil at 175 °C for 7 min per batch, to a reddish brown.
  - fr: Dans une poêle à peine graissée de cette huile, faites tomber les échalotes, les tomates et le piment 5 min.
    en: In a pan barely greased with that oil, soften the shallots, tomatoes and chilli for 5 min.
  - fr: Cassez-y les œufs, salez et brouillez 3 min. Servez à côté du loko bien égoutté.
    en: Crack in the eggs, season and scramble for 3 min. Serve next to the well-drained loko.
