title: {fr: Alabadja, en: Alabadja}
aliases: [alabaja]
summary:
  fr: Riz touareg à la viande pilée, baigné de beurre fondu, préparé pour les mariages et les visiteurs de marque.
  en: Tuareg rice with pounded meat, bathed in melted butter, made for weddings and honoured visitors.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
festive: true
frequency: regional
occasions: [ceremony]
keeps: 1
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [butter, date]}
ingredients:
  - 500 g boneless_lamb
  - 1 onion | haché | chopped
  - 1 tsp cumin
  - 0.5 tsp black_pepper
  - 320 g rice
  - 3 tbsp ghee
  - 8 dates optional
  - salt
steps:
  - fr: Faites bouillir doucement le mouton 1 h 15, bien couvert d’eau, avec l’oignon, le cumin, le poivre et du sel.
    en: Boil the lamb gently for 1 h 15, well covered with water, with the onion, cumin, pepper and salt.
  - fr: "Sortez la viande. Cuisez le riz 22 min à couvert et à feu doux dans deux fois et demie son volume de bouillon, complété d’eau au besoin : il doit être très tendre."
    en: Lift out the meat. Cook the rice, covered, for 22 min on low heat in two and a half times its volume of broth, topped up with water if needed; it should be very soft.
  - fr: Pendant ce temps, pilez la viande au mortier jusqu’à la réduire en filaments.
    en: Meanwhile, pound the meat in a mortar until it falls into threads.
  - fr: Battez-la dans le riz avec la moitié du ghee. Creusez le centre, versez-y le reste fondu et entourez de dattes.
    en: Beat it into the rice with half the ghee. Hollow the centre, pour in the rest, melted, and ring with the dates.
