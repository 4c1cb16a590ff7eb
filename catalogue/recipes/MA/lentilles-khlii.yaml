title: {fr: Lentilles au khlii et au potiron, en: Lentils with khlii and pumpkin}
aliases: [adas bel khlii]
summary:
  fr: Lentilles d’hiver à la mode de Fès, enrichies de viande confite et de potiron.
  en: Winter lentils in the Fez style, enriched with preserved meat and pumpkin.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
art: {vessel: clay, plating: pool, sauce: beans brown, toppings: [pumpkin, meat dark_brown]}
ingredients:
  - 230 g lentils
  - 150 g khlii | avec sa graisse | with its fat
  - 450 g pumpkin | en gros cubes | in large cubes
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 2 tsp paprika
  - 1 green_chilli
  - 900 ml water
  - 240 g round_bread
  - salt
steps:
  - fr: Faites fondre la graisse du khlii, réservez la viande et cuisez-y l’oignon, les tomates et le paprika 7 min.
    en: Melt the fat from the khlii, set the meat aside and cook the onion, tomatoes and paprika in it for 7 min.
  - fr: Ajoutez les lentilles rincées et l’eau, et laissez bouillir doucement 20 min.
    en: Add the rinsed lentils and the water, and boil gently for 20 min.
  - fr: Enfoncez-y le potiron, le piment entier et la viande. Couvrez pour 20 min, jusqu’à ce que le potiron commence à se défaire.
    en: Push in the pumpkin, whole chilli and meat. Cook, covered, for 20 min, until the pumpkin begins to fall apart.
  - fr: Salez seulement si nécessaire et servez avec le pain.
    en: Add salt only if it needs it and serve with the bread.
