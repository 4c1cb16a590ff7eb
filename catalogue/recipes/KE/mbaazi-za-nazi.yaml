title: {fr: Mbaazi za nazi, en: Mbaazi za nazi}
aliases: [mbaazi wa nazi, bharazi]
summary:
  fr: Pois d’Angole fondants au lait de coco, vendus à l’aube dans les ruelles de la côte.
  en: Soft pigeon peas in coconut milk, sold at dawn in the lanes of the coast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 85
frequency: regional
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [ke-chai]
advance:
  hours: 8
  fr: Couvrez largement les pois d’Angole d’eau froide pour la nuit.
  en: Cover the pigeon peas generously with cold water for the night.
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [beans tan, chilli green]}
ingredients:
  - 250 g pigeon_peas
  - 300 ml coconut_milk
  - 1 onion | haché | chopped
  - 2 green_chilli optional
  - 1 pinch turmeric
  - salt
steps:
  - fr: Changez l’eau des pois d’Angole, faites-les bouillir fort 10 min, puis laissez-les frémir 45 min, jusqu’à ce qu’ils soient tendres. Égouttez-les.
    en: In fresh water, boil the pigeon peas hard for 10 min, then simmer for 45 min, until tender. Drain.
  - fr: Ajoutez l’oignon, les piments verts entiers, le curcuma, du sel et la moitié du lait de coco coupée d’autant d’eau. Cuisez 15 min, presque à sec.
    en: Add the onion, whole green chillies, turmeric, salt and half the coconut milk thinned with as much water. Cook for 15 min, until nearly dry.
  - fr: Versez le reste du lait de coco et laissez-le napper les pois 5 min, sans bouillir.
    en: Pour in the remaining coconut milk and let it coat the peas for 5 min, without boiling.
