title: {fr: Dchicha à la tomate, en: Dchicha barley soup}
aliases: [dchicha hamra, tchicha marocaine, دشيشة]
summary:
  fr: Soupe d’orge concassée à la tomate et aux fèves, le souper des campagnes.
  en: Cracked barley soup with tomato and broad beans, the supper of the countryside.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [ma-dattes-lait]
art: {vessel: clay, plating: pool, base: porridge orange, toppings: [beans green], finish: herbs}
ingredients:
  - 260 g barley_grits
  - 250 g fresh_broad_beans | pelées | skinned
  - 3 tomato | râpées | grated
  - 1 onion | râpé | grated
  - 1 bunch fresh_coriander | hachée | chopped
  - 2 tsp paprika
  - 1.5 tsp cumin
  - 4 tbsp olive_oil
  - 2 l water
  - salt
steps:
  - fr: Rincez la semoule d’orge pour en chasser le son qui flotte.
    en: Rinse the barley grits to get rid of any floating bran.
  - fr: Faites cuire l’oignon et les tomates 6 min dans la moitié de l’huile avec le paprika.
    en: Cook the onion and tomatoes for 6 min in half the oil with the paprika.
  - fr: Ajoutez l’eau, l’orge, les fèves et du sel. Laissez frémir 35 min en remuant régulièrement, jusqu’à obtenir une soupe épaisse.
    en: Add the water, barley, broad beans and salt. Simmer for 35 min, stirring regularly, to a thick soup.
  - fr: Parfumez de coriandre et de cumin et arrosez chaque bol d’un filet de l’huile restante.
    en: Flavour with the coriander and cumin and drizzle the remaining oil over each bowl.
