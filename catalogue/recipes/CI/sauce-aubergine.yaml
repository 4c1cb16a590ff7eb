title: {fr: Sauce aubergine, en: Ivorian garden egg sauce}
aliases: [riz sauce aubergine]
summary:
  fr: Sauce épaisse d’aubergines blanches mixées, au bœuf et à l’akpi, un classique des midis en famille.
  en: A thick sauce of blended white garden eggs with beef and akpi, a classic family lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce aubergine, en: Ivorian garden egg sauce}, alternatives: [ci-foutou-banane-nature, ci-foutou-igname-nature]}
art: {vessel: enamel, plating: beside, base: rice, sauce: smooth orange, toppings: [meat, aubergine cream, chilli]}
ingredients:
  - 700 g beef_on_bone
  - 600 g african_aubergine
  - 2 onion
  - 2 tomato
  - 1 tbsp tomato_paste
  - 8 g njangsa
  - 1 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 1.2 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Colorez le bœuf 10 min dans l’huile avec la moitié des oignons, hachés, puis enrobez-le de concentré de tomate.
    en: Brown the beef in the oil for 10 min with half the onions, chopped, then coat it in the tomato purée.
  - fr: Versez l’eau, ajoutez les aubergines, les tomates et le reste des oignons et faites bouillir 25 min.
    en: Pour in the water, add the aubergines, tomatoes and remaining onion and boil for 25 min.
  - fr: Repêchez ces légumes et mixez-les avec l’akpi grillé à sec. Passez au-dessus de la marmite pour retenir peaux et pépins.
    en: Lift out those vegetables and blend them with the dry-toasted njangsa. Strain into the pot to hold back skins and seeds.
  - fr: Salez, ajoutez le piment entier et laissez épaissir 45 min à feu doux, jusqu’à ce que la viande soit tendre.
    en: Season, add the whole Scotch bonnet and let it thicken on low for 45 min, until the meat is tender.
  - fr: Pendant ce temps, lavez le riz et laissez-le absorber une fois et demie son volume d’eau salée, 18 min à couvert et à feu doux. Servez-le avec la sauce.
    en: Meanwhile, wash the rice and let it absorb one and a half times its volume of salted water, 18 min under a lid on low heat. Serve it with the sauce.
    for_starch: true
