title: {fr: Kitaba, en: Kitaba}
aliases: [quitaba]
summary:
  fr: Pâte ferme d’arachides grillées au piment, coupée en petits morceaux pour l’apéritif.
  en: A firm paste of roasted peanuts and chilli, cut into small pieces to go with drinks.
type: snack
servings: 6
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [square caramel, peanut, chilli]}
ingredients:
  - 250 g raw_peanuts
  - 2 bird_chilli optional
  - 0.5 tsp salt
steps:
  - fr: Torréfiez les arachides 15 min au four préchauffé à 180 °C et débarrassez-les de leur peau.
    en: Roast the peanuts for 15 min in a preheated oven at 180 °C and rid them of their skins.
  - fr: Pilez-les 12 min avec les piments et le sel. Arrêtez dès que la pâte se tient, avant qu’elle ne coule.
    en: Pound for 12 min with the chillies and salt. Stop as soon as the paste holds, before it runs.
  - fr: Pressez-la en un rouleau et coupez des tranches épaisses.
    en: Press it into a log and cut thick slices.
