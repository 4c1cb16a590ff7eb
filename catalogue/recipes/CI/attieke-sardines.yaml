title: {fr: Attiéké aux sardines, en: Attiéké with tinned sardines}
aliases: [attiéké sardine]
summary:
  fr: Attiéké travaillé avec l’huile de la boîte, des sardines et du piment écrasé, le dîner des chambres d’étudiants.
  en: Attiéké worked with the oil from the tin, sardines and crushed chilli, dinner in student rooms.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [small_fish, onion, tomato, chilli]}
ingredients:
  - 600 g attieke | frais | fresh
  - 3 tin tinned_sardines | à l’huile | in oil
  - 1 onion
  - 2 tomato
  - 0.5 scotch_bonnet optional
  - salt
steps:
  - fr: Émiettez l’attiéké dans une passoire, mouillez-le du bout des doigts et posez-le 6 min, couvert, sur une casserole d’eau bouillante.
    en: Crumble the attiéké into a sieve, flick water over it and set it, covered, over a pan of boiling water for 6 min.
  - fr: Pendant ce temps, écrasez le piment avec du sel et hachez l’oignon et les tomates.
    en: Meanwhile, crush the Scotch bonnet with salt and chop the onion and tomatoes.
  - fr: Versez l’huile des sardines sur l’attiéké chaud, ajoutez le piment et remuez jusqu’à ce que chaque grain brille.
    en: Pour the oil from the sardines over the hot attiéké, add the Scotch bonnet and stir until every grain shines.
  - fr: Écrasez-y la moitié des sardines. Couvrez d’oignon et de tomate, et posez les autres entières au sommet.
    en: Mash in half the sardines. Cover with the onion and tomato, and lay the others whole on top.
