title: {fr: Lentilles au khlii et au potiron, en: Lentils with khlii and pumpkin}
aliases: [adas bel khlii, عدس بالخليع]
summary:
  fr: Lentilles d’hiver à la mode de Fès, enrichies de viande confite et de potiron.
  en: Winter lentils in the Fez style, enriched with preserved meat and pumpkin.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Lentilles au khlii et au potiron, en: Lentils with khlii and pumpkin}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: pool, sauce: beans brown, toppings: [pumpkin, meat dark_brown]}
ingredients:
  - 230 g lentils
  - 150 g khlii | avec sa graisse | with its fat
  - 450 g pumpkin | en gros cubes | in large cubes
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 2 tsp paprika
  - 1 green_chilli optional
  - 900 ml water
  - 240 g round_bread for_starch
  - salt
steps:
  - fr: Chauffez le khlii à feu doux pour fondre sa graisse et réservez la viande. Cuisez l’oignon, les tomates et le paprika 7 min dans cette graisse, à feu moyen.
    en: Warm the khlii over low heat to melt its fat and set the meat aside. Cook the onion, tomatoes and paprika in the fat for 7 min over medium heat.
  - fr: Ajoutez les lentilles rincées et l’eau, et laissez bouillir doucement 20 min à couvert.
    en: Add the rinsed lentils and the water, and boil gently, covered, for 20 min.
  - fr: Enfoncez-y le potiron, le piment entier et la viande. Cuisez 20 min à couvert, jusqu’à ce que le potiron commence à se défaire.
    en: Push in the pumpkin, whole chilli and meat. Cook, covered, for 20 min, until the pumpkin begins to fall apart.
  - fr: Salez seulement si nécessaire.
    en: Add salt only if it needs it.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
