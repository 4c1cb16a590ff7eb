title: {fr: Tripes à la tomate, en: Tripe in tomato gravy}
aliases: [zamkati, matumbo]
summary:
  fr: Tripes cuites jusqu’à sec puis rissolées, ce que l’on prend chez le boucher quand la viande est trop chère.
  en: Tripe cooked dry and then browned, what you ask the butcher for when meat costs too much.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
frequency: sometimes
keeps: 3
freezes: true
same_as: ke-matumbo
starch: {side: mw-nsima, dish: {fr: Tripes à la tomate, en: Tripe in tomato gravy}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky rust, toppings: [meat beige, onion]}
ingredients:
  - 750 g tripe | nettoyées | cleaned
  - 1.2 l water | pour les tripes | for the tripe
  - 2 tbsp vegetable_oil
  - 2 onion | en anneaux | in rings
  - 4 tomato | hachées | chopped
  - 1 bird_chilli optional | haché | chopped
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Grattez les tripes sous l’eau chaude et coupez-les en rubans. Laissez-les bouillir 1 h 45 dans l’eau salée, en découvrant à la fin pour qu’elle s’évapore.
    en: Scrape the tripe under hot water and cut it into ribbons. Let it boil in the salted water for 1 h 45, uncovering towards the end so that it evaporates.
  - fr: Quand elles commencent à grésiller, ajoutez l’huile et les oignons et faites rissoler 8 min.
    en: When it starts to sizzle, add the oil and onions and fry for 8 min.
  - fr: Ajoutez les tomates et le piment, et laissez-les fondre 15 min en décollant les sucs.
    en: Add the tomatoes and chilli, and let them cook down for 15 min, loosening the crust.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans l’eau du nsima, faites bouillir 10 min, puis battez-y le reste 8 min.
    en: Meanwhile, mix a third of the maize flour into the water for the nsima, boil for 10 min, then beat in the rest for 8 min.
    for_starch: true
