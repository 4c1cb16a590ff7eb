title: {fr: Bouillon de pattes de bœuf, en: Cow foot broth}
aliases: [bouillon de patte, cow leg pepper soup]
summary:
  fr: Bouillon gélatineux et poivré que l’on va manger le dimanche matin, au lendemain des fêtes.
  en: A sticky, peppery broth that people go out for on Sunday morning after a party.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 210
frequency: sometimes
keeps: 3
art: {vessel: bowl, plating: pool, sauce: clear caramel, toppings: [meat tan, cassava cream, chilli], finish: herbs}
ingredients:
  - 1.2 kg cow_foot | nettoyé et tronçonné | cleaned and chopped
  - 800 g yam
  - 1 leek
  - 2 tomato
  - 3 sprig celery
  - 4 clove garlic
  - 15 g njangsa
  - 10 g aidan_fruit
  - 1 tsp white_pepper
  - 1 scotch_bonnet optional
  - 2 l water
  - salt
steps:
  - fr: Blanchissez le pied de bœuf 10 min, jetez cette eau et grattez les morceaux.
    en: Blanch the cow foot for 10 min, discard that water and scrape the pieces.
  - fr: Remettez-les dans l’eau mesurée avec le quatre-côtés et du sel. Cuisez 2 h 30 à couvert, jusqu’à ce que la peau se perce à la fourchette.
    en: Return them to the measured water with the aidan fruit and salt. Cook covered for 2 h 30, until a fork pierces the skin.
  - fr: Écrasez ensemble le poireau, les tomates, le céleri, l’ail, l’akpi et le poivre blanc, et versez dans le bouillon.
    en: Grind together the leek, tomatoes, celery, garlic, njangsa and white pepper, and pour into the broth.
  - fr: Ajoutez l’igname épluchée en gros cubes et le piment fendu. Laissez bouillir 30 min, jusqu’à ce que le bouillon colle un peu aux lèvres.
    en: Add the peeled yam in large cubes and the slit Scotch bonnet. Boil for 30 min, until the broth is slightly sticky on the lips.
