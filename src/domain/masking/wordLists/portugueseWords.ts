import { WordList } from '../text/WordList';

/** Base forms, irregular forms, and inflections that are also names. */
export const PORTUGUESE_WORDS = new WordList(`
abafar abaixo abalar abandonar abandono aberto abertura abismo abordar aborto abracar abraco abram abrigo
abrir abstinencia absurdo abusar abusivo abuso acabar academia acalmar acaso aceitar acelerar acender acertar
acerto acesso achar acidente acidez acima acolher acompanhar aconchego aconselhar acontecer acordar acordo
acreditar acucar acumular acusar adaptar adequado adesao adeus adiantar adiar administrar admirar admitir
adoecer adolescente adorar adormecer adotar adulto adversario advogado aeroporto afastar afetar afetivo afeto
afinal afirmar aflicao aflito afogar agenda agendar agente agir agitar agonia agradar agradecer agredir
agressivo agua aguardar agudo aguentar agulha ai ajuda ajudar ajustar ajuste alcancar alcool alegre alegria
alem alergia alerta alheio alicerce alimentar alimento aliviar alivio alma almocar almoco alta alterar
alternativa alto alucinar alugar aluguel aluno alvo amado amador amamentar amanha amante amar amarelo amargo
amassar ambiente ambivalente ambulatorio ameaca ameacar americana amigo amizade amor amoroso amostra amplo
analisar analise analista anamnese anda andar anedonia anel angulo angustia angustiante angustiar animal
animar animo aniquilar aniversario anjo anjos ano anos anotar ansiedade ansioso antecipar anterior
antidepressivo antigo apagar apaixonar apanhar aparecer aparelho aparencia apartamento apatia apego apelido
apelo apenas apertar aperto apesar apetite aplauso aplicar aplicativo apoiar apoio apontar aponte
aposentadoria aposentar aposta apostar apostila aprender aprendiz apresentar apressar aprovar aproveitar
aproximar arcar area areia argumento arma armario armas arranhar arranjar arrastar arrepender arroz arrumar
arte artesanato artigo arvore asa asma aspecto assado assalto assedio assertivo assim assinar assistir
associar assombrar assumir assunto assustar atacar atalho ataque atender atento atestado atingir atitude
ativar ativo atleta ato atraente atrapalhar atras atrasar atraso atrito atual atuar audiencia audio aula
aumentar aumento ausencia ausente autocobranca autocritica autocuidado autoestima autolesao automatico
automutilacao autonomia autor autorizar avaliar avancar avanco avental aventura aviao avisar aviso avo azar
azia azul baba bagunca bairro baixar baixo bala balada balanca balcao balde banco banda bandeja bando banheiro
banho bar baralho barato barco barra barreira barriga barulho base basico bastante batalha batata bater
bateria batida batismo batom bebado bebe beber bebida beijar beijo bela belas beleza belo bencao beneficio
bengala berco berro bexiga biblioteca bicho bicicleta bico bilhete birra biscoito bisneto bloquear bloqueio
blusa boa boate bobagem bobo boca bola boletim boleto bolha bolo bolsa bolso bom bomba bonde boneco bonita
bonito borda borracha botao botar boteco braco branca branco braveza bravo brecha breve briga brigar brilho
brincadeira brincar brinco brinquedo brisa bronca buraco burro busao busca buscar cabana cabeca cabelo caber
cabo cacador cachaca cachorro cacula cadastro cadeia cadeira caderno cafe cai caio cair caiu caixa calar calca
calcada caldo cale calendario calma calmo calor caloria calote cama camas caminhada caminhao caminhar caminho
camisa campanha campeonato campo campos canal cancelar cancer canela caneta cansaco cansar cansativo cantar
canto capa capacete capaz capitulo cara carater carencia carente careta carga cargo caridade carinho carne
caro carona carregado carregar carreira carro carta cartao cartaz carteira cartorio casa casaco casal casar
casas caso castigo catarse categoria causa causar cavalo caverna ceder cedo cego cela celebrar celula celular
cemiterio cena cenario censura central centro cerca cerebro cerimonia certeza certidao certo cerveja cesta ceu
cha chacara chamada chamar chance chantagem chao chapa charme chat chatear chato chave chaves checar chefe
chefia chegada chegar cheio cheiro chiclete chinelo chocolate choque chorar choro choroso churrasco chute
chuva chuveiro cicatriz ciclo cidadao cidade cigarro cima cinema cinto cinza circulo cirurgia cirurgico citar
ciume ciumento clara claro classe cliente clima clinica cobertor cobra cobranca cobrar cocaina codigo coelho
coerente cofre cognitivo coisa coitado cola colaborar colaborativo colchao cole colega colegio colica colo
colocar colon coluna comando combate combinar comecar comeco comedia comemorar comentar comentario comer
comercio comida comissao compaixao companheiro companhia comparar comparecer compartilhar completar completo
complicar comportamental comportar compra comprar compreender comprimido compromisso compulsivo computador
comum comunicar comunidade conceito concentrar concerto concluir concordar concurso condominio conduta
conduzir conectar conferir confessar confianca confiar confirmar conflito conforme conforto confrontar
confundir confusao confuso congelar conhecer conjugal conjunto consciente conseguir conselho consenso
considerar consigo consolo consorcio constante construir consulta consultar consultorio consumir consumo conta
contacto contador contagem contar contato contente conter conteudo contexto continuar contratar contrato
controlar controle convencer convenio conversa conversar converse convidar convite conviver convulsao
coordenador copia copo cor coracao coragem corda coro coronel corpo corporal corredor corrente correr corrida
corrigir cortar corte cortes cortina costa costas costumar costume costura cotidiano cotovelo couro covarde
cozinha cozinhar cozinheiro cracha creche credito crenca crer crescer crianca criar crime crise cristal
criterio critica criticar croche cronico cruz cruzeiro cuca cuidado cuidador cuidar culinaria culpa culpar
culto cultura cumplice cumprir cunhado cura curativo curriculo cursinho curso curtir curto curva custar custo
da dado dai danca dancar dando dano dao dar data decidir declarar dedicacao dedicar dedo defeito defender
defesa deficit definir degrau dei deitar deixar delegacia delegado delirio demais demanda demitir demonstrar
demorar demos dengue dente dentista dentro denunciar depender depoimento deposito depressivo deprimir deram
derrame derrota desabafar desabafo desafio desamparo desanimar desanimo desastre descansar descanso descartar
descaso descendente descer descobrir desconfiar desconforto descontar descontrole descrever desculpa desculpar
desde desejar desejo desempenho desempregado desemprego desenhar desenho desenvolver desesperanca desespero
desfecho desgaste desgosto desistir desligar desmaiar desmaio desmame desmarcar desordem despedir despertar
despesa desprezo destacar destino desvalor desvio detalhe deu deus devagar dever devolutiva devolver dia
diabetes diagnostico dialogo diante diario diarreia dias dica dieta diferente dificil diga digital dignidade
digo dilema diminuir dinheiro diploma direito direto diretor dirigir disciplina disco discordia discurso
discutir disfarce disparar disponivel disposto disputa disse disseram distancia distante distrair disturbio
dito diva divertir divida dividir divorcio diz dizem dizer doacao dobro doce documento doenca doente doer doi
domestica domestico dominio dono dor dorme dormir dose dourado doutor drama droga dupla duplo durar durmo duro
duvida duvidar eco edital educar efeito ego egoismo eixo elaborar eleicao elenco eletrico eletro elevador
elevar elo elogiar elogio emagrecer embaraco embora embriaguez emenda emergencia emocional emocionar empatia
empenho empobrecer empregado emprego empresa emprestar emprestimo empurrao empurrar encaminhar encanto encarar
encerrar enchente encontrar encontro endereco energia enfarte enfermeiro enfim enfrentar engajar enganar
engano engasgo engenheiro engordar engravidar enjoo enorme enredo ensaiar ensaio ensinar ensino enteado
entender enterro entrada entrar entrega entregar entrevista entusiasmo envelope enviar envolver enxaqueca
episodio epoca equilibrio equipe equivoco errar erro escada escala escandalo escapar escola escolar escolha
escolher esconder escondido escova escrever escrita escrito escritorio escudo escuro escuta escutar esfera
esforco esgotar esmalte espaco espanto especial especie espelho espera esperanca esperar espinha espirito
esporte esposo esquecer esquema esquerdo esquina esquiva estabelecer estado estagio estante estatuto estavel
estetica estigma estilo estimular estimulo estojo estomago estoque estrada estranho estrategia estrela
estressar estresse estrutura estudante estudar estudo estupro etapa etica eutimico evangelho evento eventual
evidencia evitar evoluir exagerar exame exausto excesso excluir exemplo exercicio exigente exigir existir
expectativa expediente experiencia experimentar experimento explicar explodir explorar expor expressar
expulsar externo extremo fabrica faca facil facilitar faco faculdade fadiga faixa fala falar falecer falencia
falha falhar falso falta faltar fama familia familiar fantasia fantasma fara farda fardo faria farinha
farmacia farol fase fato fator fatura favor faxina faz fazenda fazer fe febre febril fechar feijao feio feira
feito feliz feriadao feriado ferias ferida ferimento ferir ferramenta ferro festa fez ficar ficha fiel figado
figura fila filho filme filtro fim final finalizar financeiro fio firma firme firmeza fisico fissura fita fixo
fiz fizemos fizeram flagrante flecha flor flores floresta fluxo fobia focar foco fofoca fogao foge fogo folego
folga folha folheto fome fone fonte fontes fora forca forcar forma formar formatura formula formulario forno
fortalecer fortaleza forte forum foto fracasso fraco fralda franco fraqueza frasco frase fratura fraude freio
frente frequentar frequente frescura frieza frio frustrar fruta fuga fugir fumaca fumar funcionar funcionario
fundo furia furto futebol futuro ganhar ganho garantir garganta garoto garrafa gastar gasto gatilho gato
gaveta geladeira gelo gemeo genero genro gente gentil geral gerar gerente gestante gesto gestor ginasio giria
gloria goleiro golfe golpe gordo gordura gostar gosto gota governo graca grade gradual grafico grama grana
grande granja grau gravar gravata grave gravida gravidez greve gripe gritar grito grosso grupo guarda guardado
guardar guerra guerreiro guia guiche guloseima habilidade habito harmonia hemorragia heranca heroi hierarquia
higiene hino hipotese historia historico homem hora horario horizonte hormonio horrivel hospede hospital hotel
houve humilde humilhar humor ia ida idade ideacao ideia identificar idioma idoso ignorar igreja igual
igualdade ilha ilusao imagem imaginar imediato imovel impacto impedir imperio impeto implicar impor importante
importar impossivel imposto impulsivo impulso incapaz incendio incentivar incluir inclusive incomodar incomodo
indicar indice indicio individual indo infancia infantil infarto inferno informar inicial iniciar inicio
inimigo injecao injusto inocente inquieto inquilino inseguro insistir insonia instante instinto insulto
intenso interessar interesse interior internar interno interpretar interromper intervalo intestino intimo
intriga introduzir intrusivo inutil invasao inveja inventario inverno investigar ir ira irma irmao irmaos
ironia irritar isca isolar item jaleco janela janta jantar jaqueta jardim jato jeitinho jeito jejum joelho
jogar jogo joia jornada jornal jovem juiz juizo julgar juntar junto jurado juro justica justificar justo
juventude labio laco lado ladrao lagrima lama lamina lampada lance lanche lapis lapso lar laranja largar largo
lata laudo lavar lavoura lazer le leal legado legal lei leia leio leite leito leitura lema lembranca lembrar
lenco lencol lente lento ler lesao letargia letra leu levantar levar leve liberar liberdade licao licenca
lidar lider ligar limitar limite limpar limpeza limpo linda lindo linguagem linha lista listar livre livro
lixo local logica logo loja longe longo lote loteria louca louco loucura lua lucro lugar luta lutar luto luva
luxo luz maca macarrao machucar maconha madeira madrasta madrinha madrugada mae maes magoa magoar magro maior
maioria mal mala maldade mamadeira mamae mancha mandar mandato maneira manejar manejo manga manha mania mantem
mantenho manter manteve manual mao mapa mapear maquiagem maquina mar maratona marca marcar marco mares margem
marido marinho marmita mascara massa mata matar materia material materno mato matos matricula matriz mau
maxilar maximo medalha medicamento medicar medico medida medio medir meditar medo meio mel melancolia melhor
melhora melhorar memoria mencionar mendigo menino menopausa menor mensagem mensal mental mente mentir mentira
mentor mercado merecer merenda merito mes mesa mestrado mestre meta metade metafora metodo metro mexer milagre
milho militar mina minas minimizar minimo ministerio minuto missa misto mochila moco moda modelo moderado
modesto modo moeda moleque moleza molho momento monitorar montar monte montes mora moradia moral morar morder
morrer morro morte morto mostrar motel motivar motivo moto motor motorista movel movimento msg mudanca mudar
mudo muleta mulher multa multidao mundo muro murro musculo museu musica namorada namorado namorar namoro nariz
narrar narrativa nascer nascimento natacao natural natureza nausea naval navio ne neblina necessario negar
negativo negociar negocio negrito negro nervo nervoso neto neurose neutro ninho nivel no nobre noite noivo
nojento nojo nome nomear nora norma normal normalizar norte nostalgia nota notar noticia noturno nova novato
novela novidade novo nuca nucleo numero nuvem obedecer obeso obito objetivo objeto obra obrigar obs observar
obsessivo obstaculo ocorrer oculos ocupar odeia odiar odio ofensa oferecer oficina oficio oleo olhar olho
ombro onda onibus ontem onus opcao operar opiniao oportunidade ora oracao oral orar orcamento ordem orelha
orfao organizar orgao orgulho orientador orientar origem oscilar osso otimo ouco ouro ouvido ouvir ovo pac
paciencia paciente pacote pacto padaria padrao padrasto padre padrinho pagar pagina pai pais paixao palavra
palco palestra palma palmas palpite pancada pandemia panela panico pano pao papai papel par parada param
paranoia parar parceiro parcela parcial parecer parede paredes parente parque parte participar partida partir
parto pascoa passado passagem passaporte passar passaro passear passeio passivo passo passos pasta pastor
paterno pato patos patrao patrimonio patroa pausa pauta pavor paz pct pcte pe peca pecado peco pedaco pede
pedido pedir pedra pedreiro pegar peito peixe pelada pele pelo pena pendente penhasco pensao pensar pente
pequeno perceber perco percurso perda perdao perder perdoar perfeito perfil perfume pergunta perguntar pericia
perigo periodo perito permanecer permitir perna persistir personagem pertencer perto pesadelo pesar peso
pesquisa pesquisar pessimo pessoa pessoal peste pia piada pico piedade pilha pilula pingo pintar pior piora
piorar pipoca piscina piso pista pizza placa planejar planeta planilha plano planta plantao plantoes
plantonista plastico plateia pneu pobre poco pode poder podre poe poema poesia policia politica poltrona
pomada ponta ponte ponto pontual pontuar por porcao porrada porta portao portaria porteiro porto pos positivo
possa posse possivel posso postar posto postura pote poupanca povo pq pra praca praia pratica praticar prato
prazer prazo prece precisar preco preconceito predio preencher preferir preguica prejudicar prejuizo premio
prender preocupar preparar prescrever presenca presencial presente preservar presidio preso pressa pressao
pressionar prestar pretender pretexto preto prevenir previo primo principal principio prioridade prisao
privacidade privado pro problema procedimento processar processo procrastinar procura procurar produto
produzir professor profissional profundo programa programar progresso proibir projeto promessa prometer pronto
prontuario propoe propor propos proposito proposta proprio propus proteger protesto protetivo protocolo prova
provar provavel provocar proximo psicanalise psicoeducacao psicologo psiquiatra publico pudor pular pulmao
pulso punho punir puxar quadra quadril quadro quarentena quarto quase quebrar queda queijo queimar queixa
queixar queixo quente quer querer querido questao questionar questionario quieta quieto quilo quimica quintal
quinzena quinzenal quis quitanda radio raio raiva raiz ramo ramos rancor rapaz rapido raro rascunho rato razao
reagir reais real realizar rebaixar rebelde recado recaida recair receber receio receita receitar recente
receptor recesso recibo reclamar recomendar reconhecer recordar recorde recorrente recreio recuperar recurso
recusar rede reduzir reestruturar refeicao refeitorio referir refletir refluxo reforcar reforco reforma
refugio regiao regime registo registrar registro regra regular rei reis rejeitar relacionar relance relatar
relato relatorio relaxar religiao relogio remarcar remedio remorso renda render repente repertorio repetir
replica repouso reprovar republica reserva resgate residuo resistencia resistir resolver respeitar respeito
respirar responder responsavel resposta ressaca restaurante resto resultado resumo reta retirar retiro retomar
retornar retorno retrato reuniao revelar rever revisar revista revolta reza rezar ri rico rifa rigidez rigido
rim rinite rio rios rir risada risco riso ritmo ritual riu rival rocha roda rodizio rolar romance romper ronco
rosa rosas rosto rota roteiro rotina rotulo roubar roupa rua ruido ruim ruminar rumo ruptura saber sabor saco
sacola sacrificio sai saida saio sair saiu sala salao salario salas saldo saliva salto salvar samba sanduiche
sangue santa santo santos sapato sarcasmo satisfeito saudade saudavel saude seco sede segredo seguinte seguir
segura seguranca segurar seguro sei seio seita selecao selo sem semana semanal semente semestre seminario
senha senhor sensivel senso sentar sentenca sentido sentir separar sequela sereia serena sereno serie seringa
serio serra servico servidor servir sessao sessoes setor severo sexo sexual shopping sigilo sigla significar
sigo silaba silencio simbolo simpatia simples sinal sincero sindico sindrome sinto sintoma sistema sitio sobe
sobrecarga sobrecarregar sobrinho socar social socio soco socorro sofa sofrer sogro sol solicitar solidao
soltar solteiro soluco som soma somatico sombra some sonhar sonho sono sonolencia sopa sopro sorrir sorriso
sorte sossego sotaque soube sozinho suar subir substancia sucesso suco sudorese suficiente sufocar sufoco
sugerir sugiro suicida suicidio sujeira sujeito sujo sul suma sumir suor superar superior supermercado
supervisor suplemento suportar suporte surgir surpresa surra surto suspeita suspender suspiro sustentar susto
ta tabaco tabela tabu talento tamanho tampa tanque tapa tapete taquicardia tarde tarefa tatuagem tava taxa tb
tbm teatro teclado tecnica tedio teia teimoso tela telefonar telefone telemovel televisao telhado tema temer
temperamento tempestade tempo temporada tender tenha tenho tenis tenso tentar tentativa teoria ter terapeuta
terapia terco terminar termino terra terreiro terreno terror tese tesoura testa testar teste testemunha teto
teve texto time timidez timido tinha tinta tio tipico tipo tirado tirar tiro titulo tive tiveram to toalha
tocar tolerante tolerar tom tomar tombo tontura topar toque torax torcida tornar torno torre torres tortura
tosse total toxico trabalhar trabalho traco tragedia trago trair trajeto trama trampo trancar tranquilo transe
transferir transito transporte transtorno trapo tratar trauma travar travesseiro traz trazer trecho treinar
treino trem tremer tremor triagem tribunal trilha triste tristeza troca trocar troco tronco tropa trouxe
tubarao tumor tumulto tunel turismo turma turno ulcera ultimo umbigo unha uniao unico uniforme unir universo
urgencia urgente urina usar uso usou utero util utilizar vaca vacina vaga vai vaidade vale valente valer
validar valor valorizar vamos vao vapor varanda vaso vassoura vazio vc ve veia veiculo veio vejo vela velho
velorio vem vencer venda vender veneno vento ver verao verba verbal verbalizar verdade verde vereador vergonha
verificar vermelho versao vertigem vespera vestibular vestido vestir veterinario vexame vez vezes vi via
viagem viajar vicio vida video videogame vidro vieram vigiar vila vimos vinculo vindo vinganca vinho violao
violencia violento vir virar virtual virtude virus visao visita visitar vista visto vital vitamina vitima
vitoria viu viuvo viva viver vivo vizinho voar vocabulario vocacao volante volta voltar volume voluntario
vomitar vomito vontade voo voto vou vovo voz vulneravel xicara xingar zap zelo zona zumbido
`);
