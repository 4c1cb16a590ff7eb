title: {fr: Masfouf à la grenade, en: Pomegranate masfouf}
aliases: [mesfouf bel rommen, مسفوف بالرمان]
summary:
  fr: Couscous très fin, beurré et couvert de grenade, pris avant l’aube pendant le ramadan.
  en: Very fine buttered couscous covered in pomegranate, eaten before dawn in Ramadan.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: sometimes
occasions: [suhoor]
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [raisin crimson], finish: sugar}
ingredients:
  - 220 g couscous | extra-fin | extra fine
  - 2 pomegranate
  - 25 g butter
  - 2 tbsp sugar
  - 1 tbsp rose_water
  - 250 ml water
steps:
  - fr: Humectez le couscous de la moitié de l’eau et mettez-le 20 min dans le panier vapeur.
    en: Dampen the couscous with half the water and put it in the steamer basket for 20 min.
  - fr: Frottez-le avec le reste d’eau et l’eau de rose, puis remettez-le à la vapeur 15 min.
    en: Rub it with the remaining water and the rose water, then return it to the steam for 15 min.
  - fr: Pendant ce temps, égrenez les grenades en ôtant les membranes amères.
    en: Meanwhile, seed the pomegranates, removing the bitter membranes.
  - fr: Mêlez beurre et sucre à la graine chaude, laissez tiédir et recouvrez de grenade.
    en: Toss the butter and sugar through the hot grains, cool slightly and cover with the pomegranate.
