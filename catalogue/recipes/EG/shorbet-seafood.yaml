title: {fr: Soupe de fruits de mer d’Alexandrie, en: Alexandrian seafood soup}
aliases: [shorbet seafood, شوربة سي فود]
summary:
  fr: Soupe blanche et crémeuse de crevettes, de calamars et de poisson, qui ouvre les repas au bord de l’eau.
  en: A creamy white soup of prawns, squid and fish that opens meals by the water.
type: soup
servings: 6
minutes: 55
frequency: rare
keeps: 1
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [prawn, fish_steak white, lime], finish: herbs}
ingredients:
  - 400 g prawns | entières | whole
  - 250 g squid | en anneaux | in rings
  - 250 g white_fish_fillet | en cubes | cubed
  - 1 onion | haché | chopped
  - 1 carrot | râpée | grated
  - 1 celery | branche hachée | stick, chopped
  - 30 g butter
  - 3 tbsp wheat_flour
  - 150 ml cream
  - 1.3 l water
  - salt
steps:
  - fr: Décortiquez les crevettes et faites bouillir les têtes et les carapaces 15 min dans l’eau. Filtrez.
    en: Shell the prawns and boil the heads and shells in the water for 15 min. Strain.
  - fr: Étuvez l’oignon, la carotte et le céleri 5 min au beurre, poudrez de farine et mouillez du fumet en remuant.
    en: Sweat the onion, carrot and celery in the butter for 5 min, dust with the flour and stir in the stock.
  - fr: Salez, ajoutez les calamars et laissez frémir 20 min.
    en: Season, add the squid and simmer for 20 min.
  - fr: Finissez avec le poisson, les crevettes et la crème, 5 min sans bouillir.
    en: Finish with the fish, prawns and cream for 5 min, without boiling.
