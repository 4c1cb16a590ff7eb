title: {fr: Poulet marathon, en: Marathon chicken}
aliases: [ondjuhwa, oxuxwa]
summary:
  fr: Poulet de ferme mijoté pour les invités, avec une pâte de mil ; une huile végétale remplace ici l’huile de marula.
  en: Farm chicken simmered for guests, with stiff millet; vegetable oil stands in for marula oil here.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
freezes: true
goes_with: [na-oshikundu]
starch: {side: na-oshifima, dish: {fr: Poulet marathon, en: Marathon chicken}, alternatives: [za-stywe-pap, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball grey, sauce: clear orange gold, toppings: [whole_chicken]}
ingredients:
  - 1.2 kg chicken | fermier, ouvert à plat | free-range, opened flat
  - 700 ml water | pour le poulet | for the chicken
  - 2 tomato | râpées | grated
  - 1 bird_chilli optional
  - 320 g millet_flour for_starch
  - 2 tbsp vegetable_oil
  - 1 l water for_starch | pour l’oshifima | for the oshifima
  - salt
steps:
  - fr: Couchez le poulet dans une marmite avec du sel et l’eau. Laissez frémir 1 h 15 en le retournant une fois.
    en: Lay the chicken in a pot with salt and the water. Simmer for 1 h 15, turning it once.
  - fr: Ajoutez les tomates et le piment oiseau et réduisez 20 min ; la cuisse doit se détacher et son jus être clair.
    en: Add the tomatoes and bird’s eye chilli and reduce for 20 min; the leg should pull away and its juices run clear.
  - fr: Pendant ce temps, préparez l’oshifima en fouettant la farine de mil dans son eau, à ébullition, durant 12 min.
    en: Meanwhile, make the oshifima by whisking the millet flour in its water, at the boil, for 12 min.
    for_starch: true
  - fr: Versez l’huile sur le poulet dans un plat de terre et partagez-le à la main.
    en: Pour the oil over the chicken in a clay dish and share it out by hand.
