title: {fr: Maïs frais bouilli, en: Boiled fresh maize}
aliases: [ibigori bitetse, ibigori]
summary:
  fr: Épis cuits sur un lit de leurs feuilles, mangés le matin avec le thé au temps de la récolte.
  en: Cobs cooked on a bed of their husks, eaten with morning tea at harvest time.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
goes_with: [rw-icyayi]
art: {vessel: basket, plating: pile, toppings: [corn]}
ingredients:
  - 6 corn_cob
  - 1.5 l water
  - 1 tsp salt
steps:
  - fr: Déshabillez les épis de maïs en leur laissant la dernière feuille, et tapissez le fond d’une marmite avec les autres.
    en: Strip the corn cobs down to their last husk, and line the bottom of a pot with the others.
  - fr: Ajoutez les épis, l’eau et le sel. Couvrez et faites bouillir 35 min, bien moins pour du maïs sucré, jusqu’à ce qu’un grain cède sous l’ongle.
    en: Add the cobs, water and salt. Cover and boil for 35 min, much less for a sweet variety, until a kernel gives under your nail.
  - fr: Égouttez et laissez tiédir juste assez pour les tenir.
    en: Drain and let them cool just enough to hold.
