title: {fr: Caldo de peixe, en: Caldo de peixe}
aliases: [kaldu di pexi]
summary:
  fr: Mérou, banane verte et tubercules dans un bouillon à la coriandre, le déjeuner des ports du Cap-Vert.
  en: Grouper, green banana and roots in a coriander broth, lunch in the ports of Cape Verde.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
goes_with: [cv-xerem-nature]
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [fish_steak, cassava, banana, potato orange], finish: herbs}
ingredients:
  - 750 g grouper | en darnes | in steaks
  - 3 tbsp olive_oil
  - 1 onion | en rondelles | in rings
  - 3 clove garlic | haché | chopped
  - 2 tomato | concassées | chopped
  - 1 tsp paprika
  - 400 g cassava
  - 2 green_banana
  - 350 g sweet_potato
  - 1.3 l water
  - 0.5 bunch fresh_coriander optional
  - salt
steps:
  - fr: Pelez les bananes vertes, la patate douce et le manioc, privé de sa fibre centrale, et coupez-les en gros morceaux.
    en: Peel the green bananas, sweet potato and cassava, removing its core, and cut them into large pieces.
  - fr: Faites fondre l’oignon, l’ail, les tomates et le paprika 7 min dans l’huile d’olive. Ajoutez l’eau, les légumes et du sel et cuisez 25 min.
    en: Soften the onion, garlic, tomatoes and paprika in the olive oil for 7 min. Add the water, vegetables and salt and cook for 25 min.
  - fr: Écrasez un peu de patate dans le bouillon, déposez le mérou et laissez frémir 10 min.
    en: Mash a little sweet potato into the broth, lay in the grouper and simmer for 10 min.
  - fr: Couvrez de coriandre hachée et servez en assiettes creuses.
    en: Cover with chopped coriander and serve in soup plates.
