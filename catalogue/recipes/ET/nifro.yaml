title: {fr: Nifro, en: Nifro}
aliases: [nefro]
summary:
  fr: Blé et pois chiches bouillis, mangés à la poignée avec le café ou lors des veillées.
  en: Boiled wheat and chickpeas, eaten by the handful with coffee or at vigils.
type: snack
meals: [breakfast]
servings: 4
minutes: 80
frequency: sometimes
occasions: [ceremony]
keeps: 3
goes_with: [et-buna]
advance:
  hours: 10
  fr: Faites tremper ensemble le blé et les pois chiches.
  en: Soak the wheat berries and chickpeas together.
art: {vessel: basket, plating: crown, base: beans tan, toppings: [chickpeas]}
ingredients:
  - 150 g wheat_berries
  - 150 g chickpeas
  - 1.5 l water
  - 1 pinch mitmita optional
  - salt
steps:
  - fr: Égouttez le blé et les pois chiches, ajoutez l’eau et faites bouillir fort 10 min.
    en: Drain the wheat berries and chickpeas, cover with the water and boil hard for 10 min.
  - fr: Baissez le feu et cuisez 1 h, jusqu’à ce que les grains commencent à éclater. Salez en fin de cuisson.
    en: Lower the heat and cook for 1 h, until the grains begin to burst. Add salt towards the end.
  - fr: Laissez la vapeur s’échapper dans une passoire et servez tiède, poudré de mitmita.
    en: Let them steam dry in a colander and serve warm, dusted with the mitmita.
