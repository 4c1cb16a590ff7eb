title: {fr: Light soup de tilapia, en: Fresh tilapia light soup}
summary:
  fr: Bouillon de poisson sans huile, au gingembre et à l’akoko besa, que l’on fait à qui couve un rhume.
  en: An oil-free fish broth with ginger and akoko besa basil, made for anyone coming down with a cold.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: clear red, toppings: [fish, cassava white, okra], finish: herbs}
ingredients:
  - 1 kg tilapia | vidés, coupés en deux | gutted and halved
  - 800 g yam
  - 4 tomato
  - 1 onion
  - 35 g ginger
  - 1 scotch_bonnet
  - 2 selim_pepper
  - 4 sprig basil | akoko besa | akoko besa
  - 1.4 l water
  - salt
steps:
  - fr: Mixez finement les tomates, l’oignon, le gingembre et le piment avec l’eau. Filtrez et faites bouillir 12 min avec le poivre de Selim, en écumant.
    en: Liquidise the tomatoes, onion, ginger and Scotch bonnet with the water. Strain and boil for 12 min with the Selim pepper, skimming.
  - fr: Ajoutez l’igname pelée, en cubes, et du sel ; cuisez 10 min.
    en: Add the peeled, cubed yam and salt; cook for 10 min.
  - fr: Déposez le tilapia et laissez frémir 12 min, jusqu’à ce que sa chair soit blanche et l’igname tendre.
    en: Lay in the tilapia and keep at a bare simmer for 12 min, until its flesh is white and the yam tender.
  - fr: Éteignez, froissez le basilic dans la soupe et couvrez un instant avant de servir.
    en: Turn off the heat, crumple the basil into the soup and cover for a moment before serving.
