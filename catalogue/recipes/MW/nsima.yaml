title: {fr: Nsima, en: Nsima}
aliases: [nsima ya ufa woyera, nsima ya mgaiwa, sima]
summary:
  fr: Galettes épaisses et lisses de pâte de maïs, autour desquelles s’organise chaque repas malawite.
  en: Thick, smooth patties of maize meal, around which every Malawian meal is built.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 0
art: {vessel: clay, plating: pool, base: ball}
ingredients:
  - 1.2 l water
  - 350 g maize_flour | fine | fine
steps:
  - fr: Quand l’eau est chaude sans bouillir, mêlez-y assez de farine de maïs pour obtenir une bouillie claire. Faites-la bouillonner 10 min.
    en: When the water is hot but not boiling, mix in enough maize flour to make a thin gruel. Keep it bubbling for 10 min.
  - fr: Baissez le feu et versez le reste par petites quantités, en ramenant vivement la pâte vers vous pendant 6 min, jusqu’à ce qu’elle soit satinée.
    en: Lower the heat and feed in the rest in small amounts, paddling briskly towards you for 6 min, until satiny.
  - fr: Mouillez une louche en bois, façonnez des galettes et empilez-les sur un plat ; elles se raffermissent en 2 min.
    en: Wet a wooden ladle, shape patties and stack them on a dish; they firm up in 2 min.
