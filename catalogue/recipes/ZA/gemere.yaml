title: {fr: Gemere, en: Home-made ginger beer}
aliases: [gemmerbier, gemmer]
summary:
  fr: Boisson au gingembre où flottent des raisins secs, préparée au seau pour Noël et les noces, ici sans fermentation.
  en: A ginger drink with bobbing raisins, made by the bucket for Christmas and weddings, here unfermented.
type: drink
servings: 8
minutes: 235
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 4
art: {vessel: glass, plating: pool, sauce: clear tan, toppings: [raisin, ice]}
ingredients:
  - 2.2 l water
  - 4 tbsp ground_ginger
  - 200 g sugar
  - 40 g raisins
  - 1 slice pineapple | en dés | diced
  - 2 lemon
steps:
  - fr: Faites bouillir l’eau 15 min avec le gingembre et le sucre.
    en: Boil the water for 15 min with the ginger and sugar.
  - fr: Ajoutez les raisins secs et l’ananas, refroidissez la casserole dans de l’eau froide et laissez infuser 3 h 30 au réfrigérateur.
    en: Add the raisins and pineapple, cool the pan in cold water and leave to steep in the fridge for 3 h 30.
  - fr: Recueillez les raisins gonflés et passez le liquide à travers un linge.
    en: Scoop out the swollen raisins and pass the liquid through a cloth.
  - fr: Ajoutez le jus des citrons et goûtez ; la boisson doit piquer la gorge.
    en: Add the juice of the lemons and taste; the drink should catch the throat.
  - fr: Servez très froid, avec quelques raisins dans chaque verre.
    en: Serve very cold, with a few raisins in each glass.
