title: {fr: Macabo bouilli, en: Boiled cocoyam}
summary:
  fr: Des tubercules de macabo cuits à l’eau, à écraser à la fourchette dans la sauce.
  en: Cocoyam tubers cooked in water, to crush into the sauce with a fork.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: tubers cream}
ingredients:
  - 1.1 kg cocoyam
  - 1.5 l water
  - 1 tsp salt
steps:
  - fr: Mettez des gants, car le macabo cru démange, puis pelez-le, lavez-le et coupez les gros tubercules en deux.
    en: Put on gloves, as raw cocoyam makes the skin itch, then peel and wash it and halve the large tubers.
  - fr: "Faites-le bouillir 30 min dans l’eau avec le sel, jusqu’à ce qu’il soit fondant au centre : mal cuit, il gratte la gorge. Jetez l’eau."
    en: Boil it for 30 min in the water with the salt, until soft in the centre; undercooked, it scratches the throat. Throw the water away.
