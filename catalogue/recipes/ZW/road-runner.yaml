title: {fr: Poulet road runner, en: Road runner chicken}
aliases: [huku yechibhoyi, huku yepamusha, inkukhu makhaya]
summary:
  fr: Le poulet musclé des cours de ferme, doré puis braisé très longtemps, servi aux hôtes avec un sadza d’éleusine.
  en: The wiry chicken of the homestead, browned and then braised very slowly, served to guests with finger millet sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
freezes: true
goes_with: [zw-muriwo, zw-maheu]
same_as: zm-village-chicken
starch: {side: zw-sadza-rezviyo, dish: {fr: Poulet road runner, en: Road runner chicken}, alternatives: [zw-sadza, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball brown, sauce: smooth rust gold, toppings: [drumstick]}
ingredients:
  - 1.3 kg chicken | fermier, découpé | free-range, jointed
  - 2 tbsp vegetable_oil
  - 3 clove garlic | écrasé | crushed
  - 700 ml water
  - 5 spring_onion | émincés | sliced
  - 3 tomato | pelées, hachées | peeled and chopped
  - 950 ml water for_starch | pour le sadza | for the sadza
  - 330 g finger_millet_flour for_starch
  - salt
steps:
  - fr: Faites dorer le poulet salé 12 min dans l’huile, dans une cocotte épaisse.
    en: Brown the salted chicken in the oil for 12 min, in a heavy pot.
  - fr: Ajoutez l’ail et l’eau, couvrez et laissez braiser 1 h 25, moitié moins pour un poulet ordinaire, jusqu’à ce que la cuisse soit tendre et bien cuite.
    en: Add the garlic and water, cover and braise for 1 h 25, half as long for an ordinary bird, until the thigh is tender and well done.
  - fr: Ajoutez les oignons verts et les tomates, et laissez réduire 20 min, jusqu’à ce que la graisse jaune perle sur la sauce.
    en: Add the spring onions and tomatoes, and reduce for 20 min, until yellow fat beads on the gravy.
  - fr: Pendant ce temps, faites frémir l’eau 12 min avec le quart de la farine d’éleusine, puis ajoutez le reste petit à petit, en tournant le sadza 5 min.
    en: Meanwhile, simmer the water with a quarter of the finger millet flour for 12 min, then add the rest little by little, stirring the sadza for 5 min.
    for_starch: true
