title: {fr: Ukodo, en: Ukodo}
aliases: [yam pepper soup]
summary:
  fr: Igname et plantain vert cuits dans un bouillon de chèvre poivré, le plat urhobo des matins de fête et des jours frais.
  en: Yam and green plantain cooked in peppery goat broth, the Urhobo dish for feast mornings and cool days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 2
art: {vessel: pot, plating: pool, sauce: clear brown, toppings: [cassava, meat, plantain cream], finish: herbs}
ingredients:
  - 600 g goat | en morceaux | in pieces
  - 700 g yam
  - 2 green_plantain
  - 1 tbsp pepper_soup_spice
  - 2 lemongrass
  - 1 tsp chilli_powder
  - 2 tbsp ground_crayfish
  - 1 tbsp palm_oil
  - 1.6 l water
  - salt
steps:
  - fr: Mettez la chèvre dans l’eau avec la citronnelle nouée et du sel. Écumez, couvrez et laissez frémir 55 min.
    en: Put the goat in the water with the knotted lemongrass and salt. Skim, cover and simmer for 55 min.
  - fr: Ajoutez l’igname et les plantains, pelés et coupés en très gros morceaux, puis les épices à pepper soup, le piment et la poudre de crevettes.
    en: Add the yam and plantains, peeled and cut very large, then the pepper soup spice, chilli powder and ground crayfish.
  - fr: Cuisez 25 min à feu moyen ; l’igname doit être tendre sans se défaire. Jetez la citronnelle.
    en: Cook over medium heat for 25 min; the yam should be tender but whole. Discard the lemongrass.
  - fr: Servez le bouillon et la viande en bols, l’igname et le plantain à part, avec l’huile de palme pour les y tremper.
    en: Serve the broth and meat in bowls and the yam and plantain on the side, with the palm oil for dipping.
