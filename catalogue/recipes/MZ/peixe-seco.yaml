title: {fr: Caril de peixe seco, en: Caril de peixe seco}
aliases: [peixe seco com amendoim]
summary:
  fr: Poisson séché dessalé et mijoté au coco et à l’arachide, la réserve des maisons sans réfrigérateur.
  en: Dried fish, desalted and simmered with coconut and peanut, the standby of homes with no fridge.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
freezes: true
starch: {side: mz-xima, dish: {fr: Caril de peixe seco, en: Caril de peixe seco}, alternatives: [tz-wali-mweupe, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: ball, sauce: creamy tan, toppings: [smoked_fish, tomato]}
ingredients:
  - 200 g dried_fish
  - 1 onion | haché | chopped
  - 3 tomato | pelées, hachées | peeled and chopped
  - 60 g peanut_flour
  - 350 ml water
  - 200 ml coconut_milk
  - 1.1 l water for_starch | pour la xima | for the xima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir le poisson séché 15 min à grande eau, égouttez-le et retirez la peau et les grosses arêtes.
    en: Boil the dried fish in plenty of water for 15 min, drain it and pull away the skin and large bones.
  - fr: Délayez la poudre d’arachide dans l’eau mesurée, ajoutez l’oignon et les tomates et tournez 10 min sur le feu.
    en: Blend the ground peanuts with the measured water, add the onion and tomatoes and stir over the heat for 10 min.
  - fr: Ajoutez le poisson et le lait de coco et laissez mijoter 22 min. Ne salez qu’après avoir goûté.
    en: Add the fish and coconut milk and simmer for 22 min. Add salt only after tasting.
  - fr: Pendant ce temps, versez la farine de maïs en filet dans l’eau chaude et tournez 20 min à feu doux, jusqu’à ce que la xima garde la trace de la cuillère.
    en: Meanwhile, stream the maize flour into the hot water and stir on low heat for 20 min, until the xima keeps the track of the spoon.
    for_starch: true
