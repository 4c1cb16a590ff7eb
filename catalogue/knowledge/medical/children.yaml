baby__honey:
  questions:
    - Bébé et miel
    - Miel à partir de quel âge ?
    - Honey for a baby
    - Honey for an 8 month old
    - Du miel à 10 mois
    - Honey from what age?
    - Du miel pour un nourrisson
    - Honey for a newborn
    - Du miel dans la bouillie de bébé
    - Honey in a baby’s porridge
    - Du miel ou du sucre pour bébé ?
    - Honey or sugar for a baby?
    - Du miel au lieu du sucre pour bébé
    - Honey instead of sugar for a baby
  fr: "Jamais de miel avant 1 an, même une goutte et même cuit : il peut donner le botulisme du nourrisson. Si un bébé en a pris et devient mou, constipé ou tète mal, consultez en urgence."
  en: "Never give honey before 1 year, not even a drop and not even cooked: it can cause infant botulism. If a baby has had some and becomes floppy or constipated, or feeds weakly, get urgent care."

baby__salt:
  questions:
    - Bébé et sel
    - Sel à partir de quel âge ?
    - Salt for a baby
    - Salt for an 8 month old
    - Bébé et cube
    - Cube à partir de quel âge ?
    - Stock cubes for a baby
    - Stock cubes for an 8 month old
    - Bébé et potasse
    - Potasse à partir de quel âge ?
    - Potash for a baby
    - Potash for an 8 month old
    - Salt for a toddler
  fr: On n’ajoute ni sel, ni cube, ni potasse avant 1 an, et très peu de sel ensuite, car les reins sont immatures. Prélevez la part du bébé avant d’assaisonner la marmite.
  en: Add no salt, stock cube or potash before 1 year, and very little salt afterwards, as the kidneys are immature. Take out the baby’s share before you season the pot.

baby__sugar:
  questions:
    - Bébé et sucre
    - Sucre à partir de quel âge ?
    - Sugar for a baby
    - Sugar for an 8 month old
    - Bébé et sucrer
    - Sucrer à partir de quel âge ?
    - Bébé et jus
    - Jus à partir de quel âge ?
    - Juice for a baby
    - Juice for an 8 month old
  fr: "Un bébé n’a besoin ni de sucre ajouté ni de jus : ils abîment les dents et prennent la place d’aliments utiles. Adoucissez la bouillie avec un fruit mûr écrasé, et jamais avec du miel avant 1 an."
  en: "A baby needs no added sugar or juice: they damage teeth and take the place of useful food. Sweeten porridge with mashed ripe fruit, and never with honey before 1 year."

baby__eggs:
  questions:
    - Bébé et œuf
    - Œuf à partir de quel âge ?
    - Egg for a baby
    - Egg for an 8 month old
  fr: L’œuf entier peut se donner dès 6 mois environ, bien cuit et écrasé. Commencez par un peu, sans autre aliment nouveau, et demandez avis d’abord en cas d’eczéma important. Un visage qui gonfle ou une gêne à respirer est une urgence.
  en: Whole egg can be given from about 6 months, well cooked and mashed. Start with a little, with no other new food, and ask first if the baby has bad eczema. A swelling face or difficult breathing is an emergency.

baby__peanut:
  questions:
    - Bébé et arachide
    - Arachide à partir de quel âge ?
    - Peanuts for a baby
    - Peanuts for an 8 month old
    - Bébé et pâte d’arachide
    - Pâte d’arachide à partir de quel âge ?
    - Peanut butter for a baby
    - Peanut butter for an 8 month old
    - Bébé et noix
    - Noix à partir de quel âge ?
    - Nuts for a baby
    - Nuts for an 8 month old
    - Des arachides entières à quel âge ?
    - Whole peanuts from what age?
  fr: L’arachide peut se donner dès 6 mois environ, en pâte lisse délayée dans la bouillie, mais jamais entière avant 5 ans, car elle étouffe. Commencez par très peu, et demandez avis d’abord en cas d’eczéma important ou d’allergie connue. Un visage qui gonfle ou une gêne à respirer est une urgence.
  en: Peanut can be given from about 6 months, as smooth paste thinned into porridge, but never whole before 5 years, as it can choke. Start with very little, and ask first if the baby has bad eczema or a known allergy. A swelling face or difficult breathing is an emergency.

baby__fish:
  questions:
    - Bébé et poisson
    - Poisson à partir de quel âge ?
    - Fish for a baby
    - Fish for an 8 month old
    - Bébé et fruits de mer
    - Fruits de mer à partir de quel âge ?
    - Seafood for a baby
    - Seafood for an 8 month old
    - Bébé et poudre de crevettes
    - Poudre de crevettes à partir de quel âge ?
    - Crayfish for a baby
    - Crayfish for an 8 month old
  fr: Le poisson frais et les crustacés peuvent se donner dès 6 mois environ, bien cuits, écrasés et sans aucune arête. Commencez par une petite cuillerée, un seul à la fois, car ils peuvent donner une allergie. On évite les produits salés ou fumés, le requin et l’espadon.
  en: Fresh fish and shellfish can be given from about 6 months, well cooked, mashed and with every bone removed. Start with a small spoonful, one kind at a time, as they can cause allergy. Avoid salted or smoked products, shark and swordfish.

baby__meat:
  questions:
    - Bébé et viande
    - Viande à partir de quel âge ?
    - Meat for a baby
    - Meat for an 8 month old
    - Bébé et foie
    - Foie à partir de quel âge ?
    - Liver for a baby
    - Liver for an 8 month old
  fr: "La viande peut se donner dès 6 mois environ, bien cuite, sans sel, mixée ou finement hachée. Le foie est très riche en vitamine A : une petite portion par semaine au plus. On évite la charcuterie."
  en: Meat can be given from about 6 months, well cooked, unsalted and blended or finely minced. Liver is very rich in vitamin A, so give at most one small portion a week. Avoid processed meat.

baby__milk:
  questions:
    - Bébé et lait
    - Lait à partir de quel âge ?
    - Milk for a baby
    - Milk for an 8 month old
    - Bébé et yaourt
    - Yaourt à partir de quel âge ?
    - Yoghurt for a baby
    - Yoghurt for an 8 month old
    - Bébé et fromage
    - Fromage à partir de quel âge ?
    - Cheese for a baby
    - Cheese for an 8 month old
    - Bébé et lait en poudre
    - Lait en poudre à partir de quel âge ?
    - Powdered milk for a baby
    - Powdered milk for an 8 month old
  fr: Avant 1 an, la boisson reste le lait maternel ou infantile. Dès 6 mois environ, le yaourt nature et un peu de lait entier dans les plats conviennent, s’ils sont pasteurisés. Le lait concentré, le lait en poudre ordinaire et les boissons végétales ne remplacent pas le lait infantile.
  en: Before 1 year, the main drink stays breast milk or infant formula. From about 6 months, plain yoghurt and a little whole milk in food are fine if pasteurised. Tinned milk, ordinary milk powder and plant drinks do not replace formula.

baby__water:
  questions:
    - Bébé et eau
    - Eau à partir de quel âge ?
    - Water for a baby
    - Water for an 8 month old
    - Bébé et tisane
    - Tisane à partir de quel âge ?
    - Herbal tea for a baby
    - Herbal tea for an 8 month old
    - Bébé et thé
    - Thé à partir de quel âge ?
    - Tea for a baby
    - Tea for an 8 month old
    - Rooibos for a baby
    - Rooibos for an 8 month old
    - De l’eau pour un nourrisson
    - Une tisane pour un nourrisson
    - Water for a newborn
  fr: "Avant 6 mois, le lait maternel ou infantile suffit : ni eau ni tisane, et des tétées plus fréquentes s’il fait chaud. Ensuite, proposez quelques gorgées d’eau potable aux repas. Le thé et les tisanes ne conviennent pas aux bébés."
  en: "Before 6 months, breast milk or formula is enough: no water or herbal tea, and more frequent feeds in hot weather. After that, offer sips of safe water with meals. Tea and herbal teas do not suit babies."

baby__porridge:
  questions:
    - Bébé et bouillie
    - Bouillie à partir de quel âge ?
    - Porridge for a baby
    - Porridge for an 8 month old
    - Bébé et céréales
    - Céréales à partir de quel âge ?
    - Cereal for a baby
    - Cereal for an 8 month old
    - Bébé et soja
    - Soja à partir de quel âge ?
    - Soya for a baby
    - Soya for an 8 month old
    - Bébé et mil
    - Mil à partir de quel âge ?
    - Millet for a baby
    - Millet for an 8 month old
    - Bébé et sorgho
    - Sorgho à partir de quel âge ?
    - Sorghum for a baby
    - Sorghum for an 8 month old
  fr: "La bouillie se commence vers 6 mois, en plus du lait : épaisse, bien cuite, à la cuillère, sans sucre ni miel. Seule, elle ne suffit pas. Enrichissez-la d’un aliment nouveau à la fois : haricots ou soja bien cuits et écrasés, fruit, un peu d’huile."
  en: "Porridge starts at about 6 months, alongside milk: thick, well cooked and spoon-fed, with no sugar or honey. It is not enough on its own. Enrich it with one new food at a time: well-cooked mashed beans or soya, fruit, a little oil."

baby__vegetables:
  questions:
    - Bébé et légumes
    - Légumes à partir de quel âge ?
    - Vegetables for a baby
    - Vegetables for an 8 month old
    - Bébé et fruits
    - Fruits à partir de quel âge ?
    - Fruit for a baby
    - Fruit for an 8 month old
    - Bébé et igname
    - Igname à partir de quel âge ?
    - Yam for a baby
    - Yam for an 8 month old
    - Bébé et plantain
    - Plantain à partir de quel âge ?
    - Plantain for a baby
    - Plantain for an 8 month old
    - Bébé et haricots
    - Haricots à partir de quel âge ?
    - Beans for a baby
    - Beans for an 8 month old
    - Bébé et avocat
    - Avocat à partir de quel âge ?
    - Avocado for a baby
    - Avocado for an 8 month old
    - Bébé et patate douce
    - Patate douce à partir de quel âge ?
    - Sweet potato for a baby
    - Sweet potato for an 8 month old
  fr: Dès 6 mois environ, légumes, tubercules et haricots conviennent bien cuits et écrasés, sans sel, tout comme les fruits mûrs. Un morceau doit s’écraser entre deux doigts. Rien de dur ni de rond, et restez près du bébé, assis bien droit.
  en: From about 6 months, vegetables, tubers and beans are fine well cooked and mashed, without salt, and so is ripe fruit. Any piece should squash between two fingers. Give nothing hard or round, and stay with the baby, who should sit upright.

baby__spices:
  questions:
    - Bébé et piment
    - Piment à partir de quel âge ?
    - Chilli for a baby
    - Chilli for an 8 month old
    - Bébé et épices
    - Épices à partir de quel âge ?
    - Spices for a baby
    - Spices for an 8 month old
    - Bébé et cumin
    - Cumin à partir de quel âge ?
    - Berbere for a baby
    - Berbere for an 8 month old
  fr: "Une pincée d’herbes ou d’épices douces, sans sel, convient dès le début des purées. Le piment brûle la bouche : on attend en général après 1 an, puis on y va très progressivement."
  en: "A pinch of herbs or mild spices, without salt, is fine once solids have started. Chilli burns the mouth: it is usually left until after 1 year, then brought in very gradually."

baby__oil:
  questions:
    - Bébé et huile
    - Huile à partir de quel âge ?
    - Oil for a baby
    - Oil for an 8 month old
    - Bébé et huile de palme
    - Huile de palme à partir de quel âge ?
    - Palm oil for a baby
    - Palm oil for an 8 month old
    - Bébé et beurre
    - Beurre à partir de quel âge ?
    - Butter for a baby
    - Butter for an 8 month old
  fr: Dès 6 mois environ, une petite cuillerée d’huile dans la purée ou la bouillie apporte de l’énergie. L’huile de palme rouge convient et apporte de la vitamine A. Le beurre doit être pasteurisé, et rien de tout cela ne se donne à un nouveau-né.
  en: From about 6 months, a small spoonful of oil in purée or porridge adds energy. Red palm oil is fine and brings vitamin A. Butter must be pasteurised, and none of these is for a newborn.

baby__meals:
  questions:
    - Combien de repas pour bébé ?
    - Bébé mange combien de fois ?
    - How many meals for a baby?
    - How many times should a baby eat?
    - How many meals for an 8 month old?
  fr: Le repère est de 2 à 3 petits repas par jour de 6 à 8 mois, puis de 3 à 4, toujours en plus du lait. Commencez par quelques cuillerées et augmentez selon son appétit, sans forcer.
  en: The guide is 2 to 3 small meals a day from 6 to 8 months, then 3 to 4, always alongside milk. Start with a few spoonfuls and build up with the baby’s appetite, without forcing.

baby__textures:
  questions:
    - Bébé et morceaux
    - Morceaux à partir de quel âge ?
    - Lumps for a baby
    - Lumps for an 8 month old
    - Bébé et étouffement
    - Étouffement à partir de quel âge ?
    - Choking for a baby
    - Choking for an 8 month old
    - Finger food for a baby
    - Finger food for an 8 month old
    - Choking risks
    - DME
    - Baby-led weaning
  fr: "Passez des purées aux morceaux fondants entre 6 et 10 mois, l’enfant assis et toujours surveillé. Écartez ce qui est dur, rond ou collant : arachides entières, raisins entiers, rondelles de saucisse, pop-corn, arêtes. S’il refuse encore tout morceau vers 1 an, parlez-en en consultation."
  en: "Move from purées to soft lumps between 6 and 10 months, with the child seated and always watched. Keep away anything hard, round or sticky: whole peanuts, whole grapes, sausage rounds, popcorn, fish bones. If every lump is still refused at about 1 year, mention it at the clinic."

baby__constipation:
  questions:
    - Bébé est constipé
    - Bébé et constipation
    - A constipated baby
    - Constipation in a baby
    - Constipé depuis la diversification
  fr: Avant 6 mois, ne donnez ni eau, ni jus, ni tisane, et vérifiez le dosage du biberon. Ensuite, proposez de l’eau aux repas et des purées de légumes, de poire ou de papaye mûre, sans lavement ni purge. Un ventre gonflé, des vomissements ou du sang demandent des soins urgents.
  en: Before 6 months, give no water, juice or herbal tea, and check how the formula is measured. After that, offer water with meals and puréed vegetables, pear or ripe pawpaw, with no enema or purge. A swollen belly, vomiting or blood needs urgent care.

baby__diarrhoea:
  questions:
    - Bébé a la diarrhée
    - Bébé a une gastro
    - Bébé vomit
    - My baby has diarrhoea
    - My baby has diarrhea
    - My baby is vomiting
  fr: "Un bébé se déshydrate vite : consultez le jour même. En attendant, continuez le sein ou le biberon, plus souvent, et donnez une solution de réhydratation de pharmacie par petites cuillerées. Somnolence, yeux creux, couches sèches ou sang dans les selles sont une urgence."
  en: A baby dehydrates quickly, so get care the same day. Meanwhile, keep giving breast milk or formula, more often, and give pharmacy rehydration solution in small spoonfuls. Drowsiness, sunken eyes, dry nappies or blood in the stools is an emergency.

baby__teething:
  questions:
    - Bébé fait ses dents
    - Poussée dentaire
    - A teething toddler
    - A teething baby
  fr: "Proposez des purées fraîches, non glacées, et du lait plus souvent, sans forcer. Pas de miel sur les gencives, ni d’aliment dur à mordiller, qui peut étouffer. Une forte fièvre, une diarrhée ou un refus de boire ne viennent pas des dents : consultez."
  en: "Offer cool, not frozen, purées and more frequent milk feeds, without forcing. Put no honey on the gums and give no hard food to gnaw, as it can choke. High fever, diarrhoea or refusing to drink is not caused by teeth: get care."

fussy_child:
  questions:
    - Mon enfant refuse de manger
    - Mon fils refuse de manger
    - Un enfant difficile
    - A picky eater
    - A fussy eater
    - My child refuses to eat
    - My toddler refuses food
  fr: C’est fréquent chez les jeunes enfants. Servez de petites portions à heures régulières, reproposez sans forcer, et limitez le lait, les jus et le grignotage entre les repas. Consultez vite si l’enfant a de la fièvre, maigrit, paraît fatigué ou refuse de boire.
  en: This is common in young children. Serve small portions at regular times, offer foods again without forcing, and limit milk, juice and snacks between meals. Get prompt advice if the child has a fever, loses weight, seems tired or refuses to drink.

child_overweight:
  questions:
    - Un enfant en surpoids
    - Mon fils est en surpoids
    - My child is overweight
    - My daughter is overweight
    - My 10 year old is overweight
  fr: "On ne met pas un enfant au régime sans suivi. Changez les habitudes de toute la famille : de l’eau au lieu des sodas et des jus, plus de légumes, moins de friture et du mouvement chaque jour. Évitez les remarques sur son poids."
  en: "A child should not be put on a diet without supervision. Change the whole family’s habits: water instead of fizzy drinks and juice, more vegetables, less fried food and daily activity. Avoid remarks about their weight."
