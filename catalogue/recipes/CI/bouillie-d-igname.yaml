title: {fr: Bouillie d’igname au poisson fumé, en: Yam pottage with smoked fish}
summary:
  fr: Igname à demi fondue dans un bouillon de poisson fumé, un plat unique pour les soirs de pluie.
  en: Yam cooked until it half falls apart in a smoked fish broth, a one-pot meal for rainy evenings.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: creamy orange, toppings: [cassava white, smoked_fish, chilli green]}
ingredients:
  - 1.1 kg water_yam | bètè-bètè | bètè-bètè
  - 220 g smoked_fish | sans arêtes | boned
  - 2 tomato
  - 1 onion
  - 2 green_chilli optional
  - 1 tbsp ground_crayfish
  - 1.1 l water
  - salt
steps:
  - fr: Pelez l’igname, cassez-la en morceaux inégaux et mettez-la à bouillir dans l’eau avec les tomates, l’oignon et les piments.
    en: Peel the water yam, break it into uneven pieces and put it to boil in the water with the tomatoes, onion and chillies.
  - fr: Au bout de 12 min, retirez ces trois légumes, écrasez-les et remettez-les avec le poisson fumé et la poudre de crevettes.
    en: After 12 min, take out those three vegetables, crush them and put them back with the smoked fish and ground crayfish.
  - fr: "Salez et poursuivez 18 min à feu moyen : les petits morceaux se défont et épaississent le bouillon."
    en: "Season and carry on for 18 min over medium heat: the small pieces fall apart and thicken the broth."
  - fr: Remuez vigoureusement une dernière fois et servez en bols.
    en: Give it one last hard stir and serve in bowls.
